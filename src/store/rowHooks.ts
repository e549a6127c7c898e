import {
  assembleCards,
  CARD_COLLECTIONS,
  isLiveRow,
  type CollectionName,
  type DatedCollection,
  type DateRange,
  type DiaryCard,
  type Row,
  type UndatedCollection,
  type User,
} from '@midpath/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/services';
import { areRowsLoaded, areRowsRestored, listPartitionsInRange, listUndatedRows } from '@/sync';
import type { RootState } from './createAppStore';
import { useAccount, useAppSelector } from './hooks';
import type { Load } from './Load';
import { selectRow, selectRowsInRange, selectUser, type RowsByCollection } from './rowSelectors';

export function useRow<Name extends CollectionName>(
  collection: Name,
  id: string,
): Row<Name> | undefined {
  return useAppSelector((state) => selectRow(state, collection, id));
}

/** For screens behind the hydration guard, which waits for the user row. */
export function useUser(): User {
  const user = useAppSelector(selectUser);
  if (!user) throw new Error('useUser requires a loaded account');
  return user;
}

/** Returns the rows of an undated collection that are not deleted, in no particular order. */
export function useRows<Name extends UndatedCollection>(collection: Name): Row<Name>[] {
  return useAppSelector(
    (state) => listUndatedRows(state.account, collection).filter(isLiveRow),
    shallowEqual,
  );
}

/** Loads `range` from storage without subscribing to its rows. `collections` must be a constant. */
export function useRangeLoad(
  collections: readonly DatedCollection[],
  { startDate, endDate }: DateRange,
): Load {
  const account = useAccount();
  const { crashReporter } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = useAppSelector((state) =>
    areRowsLoaded(state.account, collections, { startDate, endDate }),
  );
  const isRestored = useAppSelector((state) =>
    areRowsRestored(state.account, collections, { startDate, endDate }),
  );

  const loadRange = useCallback(() => {
    setHasFailed(false);
    account.loadRowsInRange(collections, { startDate, endDate }).catch((error: unknown) => {
      crashReporter.reportError(error);
      setHasFailed(true);
    });
  }, [account, collections, crashReporter, startDate, endDate]);

  useEffect(() => {
    if (!isLoaded) loadRange();
  }, [isLoaded, loadRange]);

  if (!isLoaded) return { status: hasFailed ? 'failed' : 'loading', retry: loadRange };
  return { status: isRestored ? 'ready' : 'restoring', retry: loadRange };
}

/** Recomputes only when a month in `range` changes. */
function createRangeSelector<Name extends DatedCollection>(
  collections: readonly Name[],
  range: DateRange,
): (state: RootState) => RowsByCollection<Name> {
  let cache: { partitions: unknown[]; rows: RowsByCollection<Name> } | undefined;
  return (state) => {
    const partitions = collections.flatMap((collection) =>
      listPartitionsInRange(state.account, collection, range),
    );
    if (!cache || !shallowEqual(cache.partitions, partitions)) {
      cache = { partitions, rows: selectRowsInRange(state, collections, range) };
    }
    return cache.rows;
  };
}

/** Loads and returns the rows of `range`, soft-deleted rows included. `collections` must be a constant. */
export function useRowsInRange<Name extends DatedCollection>(
  collections: readonly Name[],
  { startDate, endDate }: DateRange,
): Load & { rows: RowsByCollection<Name> } {
  const selectRows = useMemo(
    () => createRangeSelector(collections, { startDate, endDate }),
    [collections, startDate, endDate],
  );
  return { ...useRangeLoad(collections, { startDate, endDate }), rows: useAppSelector(selectRows) };
}

/** Loads and returns the filled-in cards of `range`, oldest first. Deleted cards are left out. */
export function useCardsInRange(range: DateRange): Load & { cards: DiaryCard[] } {
  const { rows, ...load } = useRowsInRange(CARD_COLLECTIONS, range);
  return { ...load, cards: useMemo(() => assembleCards(rows), [rows]) };
}
