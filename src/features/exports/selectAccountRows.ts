import { COLLECTIONS, type AccountRows } from '@midpath/core';
import { listLoadedRows, type AccountState } from '@/sync';

/** Returns the loaded rows of every collection, soft-deleted rows and those of a later release included. */
export function selectAccountRows(state: AccountState): AccountRows {
  const entries = COLLECTIONS.map((collection) => [collection, listLoadedRows(state, collection)]);
  return Object.fromEntries(entries) as AccountRows;
}
