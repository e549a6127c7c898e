import {
  CARD_ITEM_COLLECTIONS,
  ENTRY_COLLECTIONS,
  type DatedCollection,
  type SharedItem,
  type ShareScope,
} from '@midpath/core';
import type { DocumentData } from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';
import type { TransactionContext } from './SharingContext';

export function omitSyncFields({ syncedAt, fieldUpdatedAt, ...row }: DocumentData): DocumentData {
  return row;
}

/** Returns the rows of `dates` that are not deleted. It reads the whole range that `dates` span. */
export async function listRowsOnDates(
  { database, transaction }: TransactionContext,
  uid: string,
  collection: DatedCollection,
  dates: readonly string[],
): Promise<DocumentData[]> {
  if (dates.length === 0) return [];
  const sortedDates = [...dates].sort();
  const { docs } = await transaction.get(
    getRowCollection(database, uid, collection)
      .where('deletedAt', '==', null)
      .where('date', '>=', sortedDates.at(0))
      .where('date', '<=', sortedDates.at(-1))
      .orderBy('date', 'desc'),
  );
  return docs.map((row) => omitSyncFields(row.data())).filter(({ date }) => dates.includes(date));
}

/** Returns one item per entry. A card has every row that a live link can read, cleared answers included. */
export async function loadSharedItems<Scope extends ShareScope>(
  context: TransactionContext,
  uid: string,
  scope: Scope,
  entries: DocumentData[],
): Promise<SharedItem<Scope>[]> {
  const items = entries.map((entry) => ({ date: entry.date, entry }));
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
