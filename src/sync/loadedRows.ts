import {
  ALL_DATES,
  getMonth,
  isCardCollection,
  isDatedCollection,
  isDateInRange,
  isEqualValue,
  isSupportedRow,
  type CollectionName,
  type DatedCollection,
  type DateRange,
  type Row,
  type UndatedCollection,
  type UntypedRow,
} from '@midpath/core';
import type { AccountState, RowChange, RowsById } from './accountSlice';
import { getPartition, isMonthInRange, isRangeLoaded, UNDATED_PARTITION } from './partitions';

export function findLoadedRow(
  state: AccountState,
  collection: CollectionName,
  id: string,
): UntypedRow | undefined {
  const partitions = state.rows[collection];
  if (!partitions) return undefined;
  // A card row's id starts with its date.
  if (isCardCollection(collection)) return partitions[getMonth(id)]?.[id];
  return Object.values(partitions).find((rows) => id in rows)?.[id];
}

/** Returns every loaded row of `collection`, soft-deleted and unsupported rows included. */
export function listLoadedRows(
  state: AccountState,
  collection: CollectionName,
  range = ALL_DATES,
): UntypedRow[] {
  if (!isDatedCollection(collection))
    return Object.values(state.rows[collection]?.[UNDATED_PARTITION] ?? {});
  return listPartitionsInRange(state, collection, range)
    .flatMap((partition) => Object.values(partition))
    .filter((row) => isDateInRange(row.date as string, range));
}

function listSupportedRows<Name extends CollectionName>(
  state: AccountState,
  collection: Name,
  range?: DateRange,
): Row<Name>[] {
  const rows = listLoadedRows(state, collection, range);
  const supportedRows = state.unsupportedCollections.includes(collection)
    ? rows.filter((row) => isSupportedRow(collection, row))
    : rows;
  return supportedRows as unknown as Row<Name>[];
}

/** Returns the supported rows of an undated collection, soft-deleted rows included. */
export function listUndatedRows<Name extends UndatedCollection>(
  state: AccountState,
  collection: Name,
): Row<Name>[] {
  return listSupportedRows(state, collection);
}

export function listPartitionsInRange(
  state: AccountState,
  collection: DatedCollection,
  range: DateRange,
): RowsById[] {
  return Object.entries(state.rows[collection] ?? {})
    .filter(([month]) => isMonthInRange(month, range))
    .map(([, rows]) => rows);
}

/** Returns the supported rows in `range` in no particular order, soft-deleted rows included. */
export function listRowsInRange<Name extends DatedCollection>(
  state: AccountState,
  collection: Name,
  range: DateRange,
): Row<Name>[] {
  return listSupportedRows(state, collection, range);
}

export function areRowsLoaded(
  state: AccountState,
  collections: readonly DatedCollection[],
  range: DateRange,
): boolean {
  return collections.every((collection) => isRangeLoaded(range, state.loadedRanges[collection]));
}

/** False while a new phone has yet to download some of the rows in `range`. */
export function areRowsRestored(
  state: AccountState,
  collections: readonly DatedCollection[],
  range: DateRange,
): boolean {
  return collections.every((collection) => {
    const restoredFromDate = state.restoredFromDates[collection];
    return restoredFromDate !== undefined && restoredFromDate <= range.startDate;
  });
}

function isEqualRow(left: UntypedRow, right: UntypedRow): boolean {
  return Object.keys({ ...left, ...right }).every((field) =>
    isEqualValue(left[field], right[field]),
  );
}

/** Returns the changes that make the loaded row with `id` equal `row`: none if it already does. */
export function buildRowChanges(
  state: AccountState,
  collection: CollectionName,
  id: string,
  row: UntypedRow | undefined,
): RowChange[] {
  const loadedRow = findLoadedRow(state, collection, id);
  if (loadedRow && row && isEqualRow(loadedRow, row)) return [];

  const partition = row && getPartition(collection, row);
  const loadedPartition = loadedRow && getPartition(collection, loadedRow);
  const changes: RowChange[] = [];
  if (loadedPartition && loadedPartition !== partition)
    changes.push({ collection, partition: loadedPartition, id, row: null });
  if (row && partition) changes.push({ collection, partition, id, row });
  return changes;
}
