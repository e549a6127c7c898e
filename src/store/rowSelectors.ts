import type { CollectionName, DatedCollection, DateRange, Row, User } from '@midpath/core';
import { findLoadedRow, listRowsInRange } from '@/sync';
import type { RootState } from './createAppStore';

export type RowsByCollection<Name extends DatedCollection> = { [Key in Name]: Row<Key>[] };

/** Returns a loaded row, even if it is soft-deleted. A dated row needs its range loaded first. */
export function selectRow<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string,
): Row<Name> | undefined {
  return findLoadedRow(state.account, collection, id) as Row<Name> | undefined;
}

export function selectUser(state: RootState): User | undefined {
  return state.session.uid === null ? undefined : selectRow(state, 'users', state.session.uid);
}

/** Returns the loaded rows of `range` in no particular order, soft-deleted rows included. */
export function selectRowsInRange<Name extends DatedCollection>(
  state: RootState,
  collections: readonly Name[],
  range: DateRange,
): RowsByCollection<Name> {
  const entries = collections.map((collection) => [
    collection,
    listRowsInRange(state.account, collection, range),
  ]);
  return Object.fromEntries(entries) as RowsByCollection<Name>;
}
