import { ALL_DATES, COLLECTIONS, isDatedCollection, type AccountRows } from '@midpath/core';
import { listRowsInRange, listUndatedRows, type AccountState } from '@/sync';

/** Returns the loaded rows of every collection, soft-deleted rows included. */
export function selectAccountRows(state: AccountState): AccountRows {
  const entries = COLLECTIONS.map((collection) => [
    collection,
    isDatedCollection(collection)
      ? listRowsInRange(state, collection, ALL_DATES)
      : listUndatedRows(state, collection),
  ]);
  return Object.fromEntries(entries) as AccountRows;
}
