import {
  applyFieldDefaults,
  applyPendingWrites,
  buildRowWrite,
  COLLECTIONS,
  getRowKey,
  isDatedCollection,
  isTombstone,
  type CollectionName,
  type DatedCollection,
  type DateRange,
  type Operation,
  type RowEdit,
  type RowWrite,
  type UntypedRow,
} from '@midpath/core';
import { Mutex } from 'async-mutex';
import { accountActions, type AccountStatus, type AccountStore } from './accountSlice';
import { getPartition, isMonthInRange, isPartitionLoaded, isRangeLoaded } from './partitions';
import { buildRowChanges, findLoadedRow } from './loadedRows';
import type { CollectionRow, RowStorage } from './RowStorage';
import type { WriteQueue } from './WriteQueue';

/** A row's identity, with the server's version if there is one. */
interface ConfirmedRow {
  collection: CollectionName;
  id: string;
  row: UntypedRow | undefined;
}

/** Keeps Redux equal to the confirmed rows with the queued edits on top. It makes no network request. */
export class LocalDatabase {
  private readonly mutex = new Mutex();

  constructor(
    private readonly uid: string,
    private readonly store: AccountStore,
    private readonly rowStorage: RowStorage,
    private readonly queue: WriteQueue,
  ) {}

  /** Loads the queue, the undated collections, and the months that overlap `range`. */
  loadInitialRows(range: DateRange): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.queue.loadOperations();
      await this.loadPartitions((_collection, partition) => isPartitionLoaded(partition, [range]));
      this.store.dispatch(accountActions.markRangeLoaded({ collections: COLLECTIONS, range }));
    });
  }

  loadRowsInRange(
    requestedCollections: readonly DatedCollection[],
    range: DateRange,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { loadedRanges } = this.store.getState();
      const collections = requestedCollections.filter(
        (collection) => !isRangeLoaded(range, loadedRanges[collection]),
      );
      if (collections.length === 0) return;
      await this.loadPartitions(
        (collection, partition) =>
          collections.some((name) => name === collection) &&
          isMonthInRange(partition, range) &&
          !isPartitionLoaded(partition, loadedRanges[collection]),
      );
      this.store.dispatch(accountActions.markRangeLoaded({ collections, range }));
    });
  }

  /** Returns the date ranges that must load before `edits` can be compared with the current rows. */
  listUnloadedRanges(
    edits: readonly RowEdit[],
  ): { collection: DatedCollection; range: DateRange }[] {
    return edits.flatMap(({ collection, defaults }) => {
      if (!isDatedCollection(collection)) return [];
      const range = { startDate: String(defaults.date), endDate: String(defaults.date) };
      return isRangeLoaded(range, this.store.getState().loadedRanges[collection])
        ? []
        : [{ collection, range }];
    });
  }

  /** Queues `edits` as one operation and shows them at once. Call `persistEdits` next. */
  applyEdits(
    edits: readonly RowEdit[],
    { deviceTime, now }: { deviceTime: number; now: number },
  ): void {
    const writes = edits.map((edit) => {
      const currentRow = findLoadedRow(this.store.getState(), edit.collection, edit.id);
      const firstQueuedWrite = this.queue.listRowWrites(edit.collection, edit.id)[0];
      const baseUpdatedAt = firstQueuedWrite?.baseUpdatedAt ?? currentRow?.updatedAt ?? 0;
      return buildRowWrite(edit, { userId: this.uid, now, currentRow, baseUpdatedAt });
    });
    this.queue.appendOperation(writes, deviceTime);
    this.publishRows(
      writes.map(({ collection, row }) => ({ collection, id: row.id, row })),
      { saveStatus: 'saving' },
    );
  }

  /** Makes every queued edit durable. After a failure the edits stay in memory for the next call. */
  persistEdits(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.queue.persistUnsavedOperations();
      } catch (error) {
        this.store.dispatch(accountActions.updateStatus({ saveStatus: 'failed' }));
        throw error;
      }
      const saveStatus = this.queue.hasUnsavedOperations ? 'saving' : 'saved';
      this.store.dispatch(accountActions.updateStatus({ saveStatus }));
    });
  }

  listOperations(): Operation[] {
    return this.queue.listOperations();
  }

  /**
   * Replaces the queued operations that `update` returns, and stores them if it can. With full
   * storage the server is the only durable place left, so a failed write does not reject.
   */
  async updateOperations<Result extends Operation>(
    update: (operations: Operation[]) => Result[],
  ): Promise<Result[]> {
    const operations = await this.mutex.runExclusive(() => {
      const updatedOperations = update(this.queue.listOperations());
      this.queue.replaceOperations(updatedOperations);
      return updatedOperations;
    });
    await this.persistEdits().catch(() => undefined);
    return operations;
  }

  /**
   * Stores rows from the server, then removes the operations that they confirm. In that order, a
   * kill in between replays an operation instead of losing it.
   */
  applyServerRows(
    serverRows: readonly CollectionRow[],
    confirmedOperations: readonly Operation[] = [],
  ): Promise<void> {
    const rows = serverRows.map(({ collection, row: { fieldUpdatedAt, ...row } }) => ({
      collection,
      row,
    }));
    return this.mutex.runExclusive(async () => {
      await this.rowStorage.writeRows(rows);
      await this.queue.removeOperations(confirmedOperations);
      const state = this.store.getState();
      const visibleRows = rows.filter(
        ({ collection, row }) =>
          isPartitionLoaded(getPartition(collection, row), state.loadedRanges[collection]) ||
          findLoadedRow(state, collection, row.id),
      );
      this.publishConfirmedRows(
        visibleRows.map(({ collection, row }) => ({
          collection,
          id: row.id,
          row: isTombstone(row) ? undefined : row,
        })),
      );
    });
  }

  /** Drops queued operations, and shows their rows as the server has them. */
  discardOperations(operations: readonly Operation[]): Promise<void> {
    const writes = operations.flatMap((operation) => operation.writes);
    return this.mutex.runExclusive(async () => {
      // A discarded write can have moved its row to another month, so every month is read.
      const storedRows = await this.rowStorage.readPartitions((collection) =>
        writes.some((write) => write.collection === collection),
      );
      await this.queue.removeOperations(operations);
      const confirmedRows = indexConfirmedRows(writes, storedRows);
      this.publishConfirmedRows(
        writes.flatMap(
          ({ collection, row }) => confirmedRows.get(getRowKey(collection, row.id)) ?? [],
        ),
      );
    });
  }

  /** Resolves when the storage work that has started is finished. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  private async loadPartitions(
    shouldLoad: (collection: CollectionName, partition: string) => boolean,
  ): Promise<void> {
    const storedRows = await this.rowStorage.readPartitions(shouldLoad);
    const queuedWrites = this.queue
      .listOperations()
      .flatMap((operation) => operation.writes)
      .filter(({ collection, row }) => shouldLoad(collection, getPartition(collection, row)));
    this.publishConfirmedRows([...indexConfirmedRows(queuedWrites, storedRows).values()]);
  }

  private publishConfirmedRows(rows: readonly ConfirmedRow[]): void {
    this.publishRows(
      rows.map(({ collection, id, row }) => ({
        collection,
        id,
        row: applyPendingWrites(row, this.queue.listRowWrites(collection, id)),
      })),
    );
  }

  private publishRows(
    rows: readonly ConfirmedRow[],
    statusChanges: Partial<AccountStatus> = {},
  ): void {
    const state = this.store.getState();
    const changes = rows.flatMap(({ collection, id, row }) =>
      buildRowChanges(state, collection, id, row && applyFieldDefaults(collection, row)),
    );
    const status = { ...statusChanges, pendingOperationCount: this.queue.operationCount };
    this.store.dispatch(accountActions.applyRowChanges({ changes, status }));
  }
}

/** Indexes `storedRows` by row key, with an empty entry for each row that exists only in `writes`. */
function indexConfirmedRows(
  writes: readonly RowWrite[],
  storedRows: readonly CollectionRow[],
): Map<string, ConfirmedRow> {
  const rows = new Map<string, ConfirmedRow>();
  for (const { collection, row } of writes)
    rows.set(getRowKey(collection, row.id), { collection, id: row.id, row: undefined });
  for (const { collection, row } of storedRows)
    rows.set(getRowKey(collection, row.id), { collection, id: row.id, row });
  return rows;
}
