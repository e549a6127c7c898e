import {
  applyFieldDefaults,
  CARD_COLLECTIONS,
  ENTRY_COLLECTIONS,
  type DatedCollection,
  type ShareScope,
} from '@midpath/core';
import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';
import { createSharingError } from './errors';
import type { TransactionContext } from './SharingContext';

/** Per collection. It is above `TARGET_ROWS_PER_READ`, and several times what the app can write in one span. */
const MAX_ROWS_PER_READ = 5000;

export function isCardScope(scope: ShareScope): boolean {
  return ENTRY_COLLECTIONS[scope] === 'diaryEntries';
}

export function listScopeCollections(scope: ShareScope): readonly DatedCollection[] {
  return isCardScope(scope) ? CARD_COLLECTIONS : [ENTRY_COLLECTIONS[scope]];
}

/** Leaves out the sync fields that hold only edit times and random ids. */
export function convertToSharedRow(
  collection: DatedCollection,
  { syncedAt, fieldUpdatedAt, writeToken, textEditIds, ...row }: DocumentData,
): DocumentData {
  return applyFieldDefaults(collection, row);
}

/** Matches the whole range that the ascending `dates` span. `dates` must not be empty. */
export function buildLiveRowQuery(
  database: Firestore,
  uid: string,
  collection: DatedCollection,
  dates: readonly string[],
): Query {
  return getRowCollection(database, uid, collection)
    .where('deletedAt', '==', null)
    .where('date', '>=', dates.at(0))
    .where('date', '<=', dates.at(-1))
    .orderBy('date', 'desc');
}

/** Returns the rows on the ascending `dates`, newest first. */
export async function listLiveRowsOnDates(
  { database, transaction }: TransactionContext,
  uid: string,
  collection: DatedCollection,
  dates: readonly string[],
): Promise<DocumentData[]> {
  const { docs } = await transaction.get(
    buildLiveRowQuery(database, uid, collection, dates).limit(MAX_ROWS_PER_READ + 1),
  );
  if (docs.length > MAX_ROWS_PER_READ) throw createSharingError('tooManyRows');
  const dateSet = new Set(dates);
  return docs
    .map((document) => convertToSharedRow(collection, document.data()))
    .filter(({ date }) => dateSet.has(date));
}
