import {
  CARD_ITEM_COLLECTIONS,
  ENTRY_COLLECTIONS,
  type DatedCollection,
  type SharedItem,
  type ShareScope,
} from '@midpath/core';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';
import type { TransactionContext } from './SharingContext';
import { splitIntoChunks } from './splitIntoChunks';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

function omitSyncFields(snapshot: DocumentSnapshot): DocumentData {
  const { syncedAt, fieldUpdatedAt, ...row } = snapshot.data() ?? {};
  return row;
}

async function listRowsOnDates(
  { database, transaction }: TransactionContext,
  uid: string,
  collection: DatedCollection,
  dates: string[],
): Promise<DocumentData[]> {
  const liveRows = getRowCollection(database, uid, collection).where('deletedAt', '==', null);
  const snapshots = await Promise.all(
    splitIntoChunks(dates, MAX_FILTER_VALUE_COUNT).map((chunk) =>
      transaction.get(liveRows.where('date', 'in', chunk)),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs.map(omitSyncFields));
}

/** Returns one item per entry. A card has every row that a live link can read, cleared answers included. */
export async function loadSharedItems<Scope extends ShareScope>(
  context: TransactionContext,
  uid: string,
  scope: Scope,
  entries: DocumentSnapshot[],
): Promise<SharedItem<Scope>[]> {
  const items = entries.map(omitSyncFields).map((entry) => ({ date: entry.date, entry }));
  if (ENTRY_COLLECTIONS[scope] !== 'diaryEntries') return items as SharedItem<Scope>[];

  const dates = items.map(({ date }) => date);
  const [targets = [], skills = [], activities = []] = await Promise.all(
    CARD_ITEM_COLLECTIONS.map((collection) => listRowsOnDates(context, uid, collection, dates)),
  );
  return items.map((item) => ({
    ...item,
    targets: targets.filter(({ date }) => date === item.date),
    skills: skills.filter(({ date }) => date === item.date),
    activities: activities.filter(({ date }) => date === item.date),
  })) as SharedItem<Scope>[];
}
