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

/** Returns `selectValue`, which then runs again only when an item of `selectInputs` changes. */
function memoizeSelector<Value>(
  selectInputs: (state: RootState) => unknown[],
  selectValue: (state: RootState) => Value,
): (state: RootState) => Value {
  let cache: { inputs: unknown[]; value: Value } | undefined;
  return (state) => {
    const inputs = selectInputs(state);
    if (!cache || !shallowEqual(cache.inputs, inputs))
      cache = { inputs, value: selectValue(state) };
    return cache.value;
  };
}

/**
 * `useAppSelector` for a `selectValue` that lists rows. It runs when a row of `collections` changes, and
 * not on every action, so it must read nothing else from the state.
 */
export function useRowSelector<Value>(
  collections: readonly CollectionName[],
  selectValue: (state: RootState) => Value,
  isEqual?: (left: Value, right: Value) => boolean,
): Value {
  return useAppSelector(
    memoizeSelector(({ account }) => collections.map((name) => account.rows[name]), selectValue),
    isEqual,
  );
}

/** Returns the rows of an undated collection that are not deleted, in no particular order. */
export function useRows<Name extends UndatedCollection>(collection: Name): Row<Name>[] {
  return useRowSelector(
    [collection],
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

/** Returns the rows of `range` that are loaded, without loading any. `collections` must be a constant. */
export function useLoadedRows<Name extends DatedCollection>(
  collections: readonly Name[],
  { startDate, endDate }: DateRange,
): RowsByCollection<Name> {
  const selectRows = useMemo(() => {
    const range = { startDate, endDate };
    return memoizeSelector(
      ({ account }) => collections.flatMap((name) => listPartitionsInRange(account, name, range)),
      (state) => selectRowsInRange(state, collections, range),
    );
  }, [collections, startDate, endDate]);
  return useAppSelector(selectRows);
}

/** Loads and returns the rows of `range`, soft-deleted rows included. `collections` must be a constant. */
export function useRowsInRange<Name extends DatedCollection>(
  collections: readonly Name[],
  range: DateRange,
): Load & { rows: RowsByCollection<Name> } {
  return { ...useRangeLoad(collections, range), rows: useLoadedRows(collections, range) };
}

/** Loads and returns the filled-in cards of `range`, oldest first. Deleted cards are left out. */
export function useCardsInRange(range: DateRange): Load & { cards: DiaryCard[] } {
  const { rows, ...load } = useRowsInRange(CARD_COLLECTIONS, range);
  return { ...load, cards: useMemo(() => assembleCards(rows), [rows]) };
}
