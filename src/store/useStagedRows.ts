import { ALL_DATES, type DatedCollection, type DateRange } from '@midpath/core';
import { areRowsLoaded } from '@/sync';
import { useAppSelector } from './hooks';
import type { Load } from './Load';
import { useRangeLoad, useLoadedRows } from './rowHooks';
import type { RowsByCollection } from './rowSelectors';

interface StagedRows<Name extends DatedCollection> extends Load {
  /** The rows of the widest stage that is loaded, soft-deleted rows included. */
  rows: RowsByCollection<Name>;
  /** True once `rows` has every date. */
  isComplete: boolean;
}

/**
 * Loads `stages`, each wider than the last, and then all dates, for as long as `needsMoreRows` returns true.
 * `collections` must be a constant.
 */
export function useStagedRows<Name extends DatedCollection>(
  collections: readonly Name[],
  stages: readonly DateRange[],
  needsMoreRows: (rows: RowsByCollection<Name>) => boolean,
): StagedRows<Name> {
  const loadedStageCount = useAppSelector(
    ({ account }) =>
      [...stages, ALL_DATES].filter((range) => areRowsLoaded(account, collections, range)).length,
  );
  const shownRange = stages[Math.max(0, loadedStageCount - 1)] ?? ALL_DATES;
  const nextRange = stages[loadedStageCount] ?? ALL_DATES;
  const rows = useLoadedRows(collections, shownRange);
  const load = useRangeLoad(collections, needsMoreRows(rows) ? nextRange : shownRange);
  return { ...load, rows, isComplete: shownRange === ALL_DATES && load.status === 'ready' };
}
