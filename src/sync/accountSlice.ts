import {
  isSupportedRow,
  type CollectionName,
  type DatedCollection,
  type DateRange,
  type Operation,
  type UntypedRow,
} from '@midpath/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

export type RowsById = Record<string, UntypedRow>;

/** Puts `row` in a partition or, when it is null, removes the row with `id` from that partition. */
export interface RowChange {
  collection: CollectionName;
  partition: string;
  id: string;
  row: UntypedRow | null;
}

export interface AccountStatus {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** `saved` means that every edit is durable on this phone. */
  saveStatus: 'saved' | 'saving' | 'failed';
  isOnline: boolean;
  /** True from a failed sync attempt until the next successful one. */
  hasSyncError: boolean;
  /** True while the rules refuse a pull, as they do once the account is deleted. */
  isAccessRefused: boolean;
  /** True once a stored value has failed to decrypt. Only a repair fixes that. */
  hasDamagedStorage: boolean;
  pendingOperationCount: number;
  refusedOperations: Operation[];
  /** True once this phone's first sync has finished. */
  hasConfiguration: boolean;
  /** The date from which this phone has every row of a collection. It is absent before the first page. */
  restoredFromDates: Partial<Record<DatedCollection, string>>;
}

/** The open account: its loaded rows, with queued edits applied, and its sync status. */
export interface AccountState extends AccountStatus {
  rows: Partial<Record<CollectionName, Record<string, RowsById>>>;
  loadedRanges: Partial<Record<CollectionName, DateRange[]>>;
  /** The collections in which a row from a later release has been loaded. */
  unsupportedCollections: CollectionName[];
}

const initialState: AccountState = {
  rows: {},
  loadedRanges: {},
  unsupportedCollections: [],
  loadStatus: 'loading',
  saveStatus: 'saved',
  isOnline: true,
  hasSyncError: false,
  isAccessRefused: false,
  hasDamagedStorage: false,
  pendingOperationCount: 0,
  refusedOperations: [],
  hasConfiguration: false,
  restoredFromDates: {},
};

/** Copies each changed partition once. On Hermes this is several times faster than an Immer draft per row. */
function copyWithChanges(
  previousRows: AccountState['rows'],
  changes: RowChange[],
): AccountState['rows'] {
  const rows = { ...previousRows };
  for (const { collection, partition, id, row } of changes) {
    let partitionRows = rows[collection]?.[partition];
    if (!partitionRows || partitionRows === previousRows[collection]?.[partition]) {
      partitionRows = { ...partitionRows };
      rows[collection] = { ...rows[collection], [partition]: partitionRows };
    }
    if (row) partitionRows[id] = row;
    else delete partitionRows[id];
  }
  // Immer does not walk into a frozen object.
  return Object.freeze(rows);
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    resetAccount: () => initialState,
    updateStatus(state, { payload }: PayloadAction<Partial<AccountStatus>>) {
      Object.assign(state, payload);
    },
    // The status comes in the same action, because every action runs every mounted selector.
    applyRowChanges(
      state,
      { payload }: PayloadAction<{ changes: RowChange[]; status: Partial<AccountStatus> }>,
    ) {
      Object.assign(state, payload.status);
      if (payload.changes.length === 0) return;
      state.rows = copyWithChanges(original(state)?.rows ?? {}, payload.changes);
      for (const { collection, row } of payload.changes) {
        if (
          row &&
          !isSupportedRow(collection, row) &&
          !state.unsupportedCollections.includes(collection)
        )
          state.unsupportedCollections.push(collection);
      }
    },
    markRangeLoaded(
      state,
      { payload }: PayloadAction<{ collections: readonly CollectionName[]; range: DateRange }>,
    ) {
      for (const collection of payload.collections)
        (state.loadedRanges[collection] ??= []).push(payload.range);
    },
  },
});

export const accountActions = accountSlice.actions;

/** The part of the Redux store that one open account reads and writes. */
export interface AccountStore {
  getState(): AccountState;
  dispatch(action: ReturnType<(typeof accountActions)[keyof typeof accountActions]>): void;
}
