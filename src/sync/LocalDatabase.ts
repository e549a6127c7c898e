import {
  applyFieldDefaults,
  applyPendingWrites,
  buildRowWrite,
  COLLECTIONS,
  getMonth,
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
import {
  createPartitionFilter,
  getPartition,
  isPartitionLoaded,
  isRangeLoaded,
} from './partitions';
import { buildRowChanges, findLoadedRow } from './loadedRows';
import type { CollectionRow, RowStorage } from './RowStorage';
import type { WriteQueue } from './WriteQueue';

/** A row's identity, with one version of it if there is one. */
interface RowVersion {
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

  /** Loads the undated collections and the months that overlap `range`, with their queued edits. */
  loadInitialRows(range: DateRange): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.queue.loadKeys();
      await this.loadPartitions(COLLECTIONS, range, () => true);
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
        collections,
        range,
        (collection, partition) => !isPartitionLoaded(partition, loadedRanges[collection]),
      );
    });
  }

  /** Returns the dates whose months must load before `edits` can be compared with the current rows. */
  listUnloadedRanges(
    edits: readonly RowEdit[],
  ): { collection: DatedCollection; range: DateRange }[] {
    const { loadedRanges } = this.store.getState();
    const ranges = new Map<string, { collection: DatedCollection; range: DateRange }>();
    for (const { collection, defaults } of edits) {
      const date = String(defaults.date);
      if (isDatedCollection(collection))
        ranges.set(`${collection}/${getMonth(date)}`, {
          collection,
          range: { startDate: date, endDate: date },
        });
    }
    return [...ranges.values()].filter(
      ({ collection, range }) => !isRangeLoaded(range, loadedRanges[collection]),
    );
  }

  /** Queues each group of edits as one operation and shows them at once. Call `persistEdits` next. */
  applyEdits(
    editGroups: readonly (readonly RowEdit[])[],
    { now, ...operation }: Pick<Operation, 'deviceTime' | 'isBulk'> & { now: number },
  ): void {
    const state = this.store.getState();
    const shownRows: RowVersion[] = [];
    const buildWrite = (edit: RowEdit): RowWrite => {
      const { collection, id } = edit;
      const currentRow = findLoadedRow(state, collection, id);
      // A row that only a check-in has written has an `updatedAt` of 0, which would mean a new row.
      const confirmedUpdatedAt = currentRow ? Math.max(currentRow.updatedAt, 1) : 0;
      const baseUpdatedAt =
        this.queue.listRowWrites(collection, id)[0]?.baseUpdatedAt ?? confirmedUpdatedAt;
      const write = buildRowWrite(edit, { userId: this.uid, now, currentRow, baseUpdatedAt });
      shownRows.push({ collection, id, row: applyPendingWrites(currentRow, [write]) });
      return write;
    };
    this.queue.appendOperations(
      editGroups.map((edits) => ({ ...operation, writes: edits.map(buildWrite) })),
    );
    this.publishRows(shownRows, { saveStatus: 'saving' });
  }

  /** Makes every queued edit durable. After a failure the edits stay in memory for the next call. */
  persistEdits(): Promise<void> {
    return this.mutex.runExclusive(() => this.persistQueue());
  }

  /** Returns every queued operation in order, reading those that launch left in storage. */
  loadOperations(): Promise<Operation[]> {
    return this.mutex.runExclusive(async () => {
      await this.queue.loadPartitions(() => true);
      return this.queue.listOperations();
    });
  }

  /** Replaces the queued operations with the same sequences. They change in memory even if it rejects. */
  replaceOperations(operations: readonly Operation[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.queue.replaceOperations(operations);
      return this.persistQueue();
    });
  }

  /**
   * Stores rows from the server, then removes the operations that they confirm. In that order, a
   * kill in between replays an operation instead of losing it.
   */
  applyServerRows(
    serverRows: readonly CollectionRow[],
    confirmedOperations: readonly Operation[] = [],
  ): Promise<void> {
    if (serverRows.length === 0) return Promise.resolve();
    // These two fields serve only the merge, which reads them from the server.
    const rows = serverRows.map(({ collection, row: { fieldUpdatedAt, lastRaise, ...row } }) => ({
      collection,
      row,
    }));
    return this.mutex.runExclusive(async () => {
      await this.rowStorage.writeRows(rows);
      this.queue.removeOperations(confirmedOperations);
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
      if (confirmedOperations.length > 0) await this.persistQueue();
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
      this.queue.removeOperations(operations);
      const confirmedRows = indexConfirmedRows(writes, storedRows);
      this.publishConfirmedRows(
        writes.flatMap(
          ({ collection, row }) => confirmedRows.get(getRowKey(collection, row.id)) ?? [],
        ),
      );
      await this.persistQueue();
    });
  }

  /** Resolves when the storage work that has started is finished. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  private async persistQueue(): Promise<void> {
    let unsavedStatus: AccountStatus['saveStatus'] = 'failed';
    try {
      await this.queue.persistChanges();
      unsavedStatus = 'saving';
    } finally {
      const saveStatus = this.queue.hasUnsavedOperations ? unsavedStatus : 'saved';
      this.store.dispatch(accountActions.updateStatus({ saveStatus }));
    }
  }

  private async loadPartitions(
    collections: readonly CollectionName[],
    range: DateRange,
    isMissing: (collection: CollectionName, partition: string) => boolean,
  ): Promise<void> {
    const isInRange = createPartitionFilter(range);
    const shouldLoad = (collection: CollectionName, partition: string): boolean =>
      isInRange(partition) && collections.includes(collection) && isMissing(collection, partition);
    await this.queue.loadPartitions(isInRange);
    const storedRows = await this.rowStorage.readPartitions(shouldLoad);
    const queuedWrites = this.queue
      .listPartitionWrites(isInRange)
      .filter(({ collection, row }) => shouldLoad(collection, getPartition(collection, row)));
    this.publishConfirmedRows([...indexConfirmedRows(queuedWrites, storedRows).values()]);
    // In the same task as the rows, so that a screen renders once for both.
    this.store.dispatch(accountActions.markRangeLoaded({ collections, range }));
  }

  private publishConfirmedRows(rows: readonly RowVersion[]): void {
    this.publishRows(
      rows.map(({ collection, id, row }) => ({
        collection,
        id,
        row: applyPendingWrites(row, this.queue.listRowWrites(collection, id)),
      })),
    );
  }

  private publishRows(
    rows: readonly RowVersion[],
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
): Map<string, RowVersion> {
  const rows = new Map<string, RowVersion>();
  for (const { collection, row } of writes)
    rows.set(getRowKey(collection, row.id), { collection, id: row.id, row: undefined });
  for (const { collection, row } of storedRows)
    rows.set(getRowKey(collection, row.id), { collection, id: row.id, row });
  return rows;
}
