import { getMonth, isDatedCollection, type CollectionName, type DateRange } from '@midpath/core';

// Rows load a partition at a time: one month of a dated collection, or the whole of any other.

export const UNDATED_PARTITION = 'all';

export function getPartition(collection: CollectionName, row: Record<string, unknown>): string {
  return isDatedCollection(collection) ? getMonth(String(row.date)) : UNDATED_PARTITION;
}

export function isMonthInRange(month: string, range: DateRange): boolean {
  return month >= getMonth(range.startDate) && month <= getMonth(range.endDate);
}

/** Returns a test for the partitions that load with `range`. It runs once per storage key and queued write. */
export function createPartitionFilter(range: DateRange): (partition: string) => boolean {
  const [firstMonth, lastMonth] = [getMonth(range.startDate), getMonth(range.endDate)];
  return (partition) =>
    partition === UNDATED_PARTITION || (partition >= firstMonth && partition <= lastMonth);
}

export function isPartitionLoaded(
  partition: string,
  loadedRanges: readonly DateRange[] = [],
): boolean {
  return (
    partition === UNDATED_PARTITION ||
    loadedRanges.some((range) => isMonthInRange(partition, range))
  );
}

export function isRangeLoaded(range: DateRange, loadedRanges: readonly DateRange[] = []): boolean {
  return loadedRanges.some(
    (loaded) =>
      isMonthInRange(getMonth(range.startDate), loaded) &&
      isMonthInRange(getMonth(range.endDate), loaded),
  );
}
