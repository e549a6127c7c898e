import {
  COLLECTIONS,
  getRangeEndingOn,
  type CollectionName,
  type DatedCollection,
  type DateRange,
  type Operation,
  type RowEdit,
} from '@midpath/core';
import { BackendError, type RemoteRows } from '@/services/backend/Backend';
import { getToday } from '@/services/device/getToday';
import type { Services } from '@/services/Services';
import { DecryptionError } from '@/services/storage/Cipher';
import { accountActions, type AccountStore } from './accountSlice';
import { getAccountStorage, type AccountStorage } from './accountStorage';
import { DraftStore } from './DraftStore';
import { FailedEdits } from './FailedEdits';
import { LocalDatabase } from './LocalDatabase';
import { OperationPusher } from './OperationPusher';
import { RowPuller } from './RowPuller';
import { RowStorage } from './RowStorage';
import { ServerClock } from './ServerClock';
import { SyncScheduler, type CycleResult } from './SyncScheduler';
import { WriteQueue } from './WriteQueue';

/** Launch loads the months that Today's week strip shows. */
const LAUNCH_DAY_COUNT = 7;
/** Taps within this time share one commit. */
const PUSH_DELAY_MS = 400;

export type AccountServices = Pick<
  Services,
  'backend' | 'clock' | 'crashReporter' | 'encryptedStorage' | 'lifecycle' | 'network'
>;

/** One signed-in account's data on this phone: the entry point for every read, edit and sync. */
export class Account {
  readonly storage: AccountStorage;
  readonly drafts: DraftStore;
  private readonly database: LocalDatabase;
  private readonly serverClock: ServerClock;
  private readonly pusher: OperationPusher;
  private readonly puller: RowPuller;
  private readonly scheduler: SyncScheduler;
  private readonly failedEdits = new FailedEdits();
  private subscriptions: (() => void)[] = [];
  private isClosed = false;

  constructor(
    readonly uid: string,
    private readonly services: AccountServices,
    private readonly store: AccountStore,
  ) {
    const storage = getAccountStorage(services.encryptedStorage, uid);
    const remoteRows = this.dropResponsesAfterClose(services.backend.createRemoteRows(uid));
    this.storage = storage;
    this.drafts = new DraftStore(storage.local, (error) => this.reportError(error));
    this.database = new LocalDatabase(
      uid,
      store,
      new RowStorage(storage.rows),
      new WriteQueue(storage.queue),
    );
    this.serverClock = new ServerClock(services.clock, services.backend.callFunction, storage.root);
    this.pusher = new OperationPusher(this.database, remoteRows, this.serverClock, store);
    this.puller = new RowPuller(this.database, remoteRows, this.serverClock, store, storage.root);
    this.scheduler = new SyncScheduler(() => this.runSyncCycle());
  }

  /** Loads recent rows and starts syncing. After a failed read nothing is written; call it again to retry. */
  async open(): Promise<void> {
    const { clock, crashReporter } = this.services;
    this.store.dispatch(accountActions.updateStatus({ loadStatus: 'loading' }));
    try {
      const today = getToday(clock);
      await this.serverClock.loadState();
      await this.puller.loadState();
      await this.drafts.loadDrafts();
      await this.database.loadInitialRows(getRangeEndingOn(today, LAUNCH_DAY_COUNT));
    } catch (error) {
      crashReporter.reportError(error);
      this.store.dispatch(accountActions.updateStatus({ loadStatus: 'failed' }));
      return;
    }
    if (!this.isClosed) this.startSyncing();
    this.store.dispatch(accountActions.updateStatus({ loadStatus: 'ready' }));
  }

  /** Stops syncing, and resolves when no storage write is in progress. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.scheduler.setEnabled(false);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await this.database.waitUntilIdle();
  }

  /** The server's time, estimated from the phone's clock and the last measured offset. */
  getServerNow(): number {
    return this.serverClock.getNow();
  }

  /**
   * Shows `edits` at once and queues them for the server. Resolves with true once they are durable,
   * or with false if storage failed: the edits then stay in memory behind the save banner.
   * Rejects, and saves nothing, if an edit breaks its schema or changes a later release's row.
   */
  saveEdits(edits: readonly RowEdit[]): Promise<boolean> {
    return this.saveEditGroups([edits]);
  }

  /**
   * Saves many edits, such as an import's, in one update. Each group reaches the server atomically and
   * after ordinary edits. Every edit is conditional, so none overwrites what another phone has written.
   */
  saveBulkEdits(editGroups: readonly (readonly RowEdit[])[]): Promise<boolean> {
    const conditionalGroups = editGroups.map((edits) =>
      edits.map((edit) => ({ ...edit, isConditional: true })),
    );
    return this.saveEditGroups(conditionalGroups, { isBulk: true });
  }

  /** Stores the edits that are only in memory. Resolves with true once all are durable. */
  async retrySave(): Promise<boolean> {
    // Android runs no timer in the background.
    if (this.services.lifecycle.getState() === 'background') void this.scheduler.runCycleNow();
    else this.scheduler.scheduleCycle(PUSH_DELAY_MS);
    try {
      await this.database.persistEdits();
      return true;
    } catch (error) {
      this.services.crashReporter.reportError(error);
      return false;
    }
  }

  /** Brings the stored rows of `range` into Redux. Rejects if a shard cannot be read. */
  loadRowsInRange(collections: readonly DatedCollection[], range: DateRange): Promise<void> {
    return this.database.loadRowsInRange(collections, range).catch((error: unknown) => {
      this.flagDamagedStorage(error);
      throw error;
    });
  }

  /** Pushes the queue, then pulls `collections`. Resolves with false when offline, or if either fails. */
  async syncNow(collections: readonly CollectionName[] = COLLECTIONS): Promise<boolean> {
    this.puller.requestPull(collections);
    const { isPushed, failedCollections } = await this.scheduler.runCycleNow();
    return isPushed && !collections.some((collection) => failedCollections.includes(collection));
  }

  /** Like `syncNow`, but a pull in flight is not repeated. Use `syncNow` after a change on the server. */
  refreshCollections(collections: readonly CollectionName[]): void {
    void this.syncNow(collections.filter((collection) => !this.puller.isPullInFlight(collection)));
  }

  /** When `collection` was last pulled to its end, on the server's clock. Undefined if that is unknown. */
  getPulledAt(collection: CollectionName): number | undefined {
    return this.puller.getPulledAt(collection);
  }

  retryRefusedOperations(): Promise<boolean> {
    this.pusher.clearRefusals();
    return this.syncNow([]);
  }

  /** Drops the queued operations that match `shouldDiscard`. */
  async discardOperations(shouldDiscard: (operation: Operation) => boolean): Promise<void> {
    await this.database.discardOperations(
      (await this.database.loadOperations()).filter(shouldDiscard),
    );
    void this.retryRefusedOperations();
  }

  private async saveEditGroups(
    editGroups: readonly (readonly RowEdit[])[],
    options?: Pick<Operation, 'isBulk'>,
  ): Promise<boolean> {
    const groups = editGroups.filter((edits) => edits.length > 0);
    if (groups.length === 0) return true;
    const allEdits = groups.flat();
    for (const { collection, range } of this.database.listUnloadedRanges(allEdits)) {
      // Without the stored row an edit still merges field by field, so a failed read does not block it.
      await this.database
        .loadRowsInRange([collection], range)
        .catch(this.services.crashReporter.reportError);
    }
    const state = this.store.getState();
    this.database.applyEdits(
      groups.map((edits) => edits.map((edit) => this.failedEdits.rebaseEdit(edit, state))),
      { ...this.serverClock.getEditTimes(), ...options },
    );
    const isSaved = await this.retrySave();
    this.failedEdits.recordSave(allEdits, isSaved);
    return isSaved;
  }

  private reportError(error: unknown): void {
    this.flagDamagedStorage(error);
    if (!(error instanceof BackendError)) this.services.crashReporter.reportError(error);
  }

  private flagDamagedStorage(error: unknown): void {
    if (error instanceof DecryptionError)
      this.store.dispatch(accountActions.updateStatus({ hasDamagedStorage: true }));
  }

  private startSyncing(): void {
    const { network, lifecycle } = this.services;
    this.subscriptions = [
      network.observeOnline((isOnline) => {
        this.store.dispatch(accountActions.updateStatus({ isOnline }));
        this.scheduler.setEnabled(isOnline);
        void this.syncNow(this.puller.listDueCollections());
      }),
      lifecycle.observeState((state) => {
        // Leaving the foreground sends the queue before the system suspends the app.
        void this.syncNow(state === 'active' ? this.puller.listDueCollections() : []);
      }),
    ];
  }

  private async runSyncCycle(): Promise<CycleResult> {
    void this.serverClock.refreshOffset();
    const result = { isPushed: true, hasMoreHistory: false };
    try {
      // Edits made during a long pull are sent between its pages.
      do {
        await this.pusher.pushOperations();
      } while (await this.puller.pullRequestedPages());
      result.hasMoreHistory = await this.puller.pullHistoryPages();
    } catch (error) {
      result.isPushed = false;
      this.reportError(error);
    }
    const pullErrors = this.puller.takeErrors();
    new Set(pullErrors.values()).forEach((error) => this.reportError(error));
    this.store.dispatch(
      accountActions.updateStatus({ hasSyncError: !result.isPushed || pullErrors.size > 0 }),
    );
    return { ...result, failedCollections: [...pullErrors.keys()] };
  }

  /** A response that arrives after sign-out must not write to storage that sign-out has cleared. */
  private dropResponsesAfterClose(remoteRows: RemoteRows): RemoteRows {
    const requireOpen = <Response>(response: Response): Response => {
      if (this.isClosed) throw new BackendError('accountClosed');
      return response;
    };
    return {
      commitOperations: (operations) => remoteRows.commitOperations(operations).then(requireOpen),
      fetchChanges: (collection, cursor) =>
        remoteRows.fetchChanges(collection, cursor).then(requireOpen),
      fetchHistory: (collection, cursor) =>
        remoteRows.fetchHistory(collection, cursor).then(requireOpen),
    };
  }
}
