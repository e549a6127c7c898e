import {
  COLLECTIONS,
  DATED_COLLECTIONS,
  isConfigurationCollection,
  isDatedCollection,
  isEqualValue,
  type CollectionName,
  type DatedCollection,
  type ServerRow,
} from '@midpath/core';
import { getErrorReason, type RemoteRows } from '@/services/backend/Backend';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { accountActions, type AccountStore } from './accountSlice';
import { isPullDue } from './isPullDue';
import type { LocalDatabase } from './LocalDatabase';
import {
  FIRST_SYNC_COLLECTIONS,
  getNextChangeCursor,
  getRestoredFromDates,
  INITIAL_PULL_STATE,
  PULL_STATE_KEY,
  type CollectionProgress,
  type PullState,
} from './pullState';
import type { ServerClock } from './ServerClock';

interface PulledPage {
  collection: CollectionName;
  rows: ServerRow[];
  progress: CollectionProgress;
}

/**
 * Downloads rows a page at a time. A new phone restores dated collections newest first; every later
 * change arrives through the `(syncedAt, id)` cursor. One collection's failure leaves the others alone.
 */
export class RowPuller {
  private state = INITIAL_PULL_STATE;
  private readonly requestedCollections = new Set<CollectionName>();
  private readonly inFlightCollections = new Set<CollectionName>();
  private readonly errors = new Map<CollectionName, unknown>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly remoteRows: RemoteRows,
    private readonly serverClock: ServerClock,
    private readonly store: AccountStore,
    private readonly storage: EncryptedStorage,
  ) {}

  async loadState(): Promise<void> {
    this.state = (await this.storage.readValue<PullState>(PULL_STATE_KEY)) ?? INITIAL_PULL_STATE;
    this.publishProgress();
  }

  /** Returns what to pull at launch, in the foreground and on reconnecting. Each costs a billed read. */
  listDueCollections(): CollectionName[] {
    const now = this.serverClock.getNow();
    return COLLECTIONS.filter((collection) =>
      isPullDue(collection, this.getPulledAt(collection), now),
    );
  }

  /** True while a requested page of `collection` awaits its response. */
  isPullInFlight(collection: CollectionName): boolean {
    return this.inFlightCollections.has(collection);
  }

  getPulledAt(collection: CollectionName): number | undefined {
    return this.state[collection]?.pulledAt;
  }

  requestPull(collections: readonly CollectionName[]): void {
    collections.forEach((collection) => this.requestedCollections.add(collection));
  }

  /** Returns the errors since the last call, by collection, and requests those collections again. */
  takeErrors(): Map<CollectionName, unknown> {
    const errors = new Map(this.errors);
    this.errors.clear();
    this.requestPull([...errors.keys()]);
    const isAccessRefused = [...errors.values()].some(
      (error) => getErrorReason(error) === 'refused',
    );
    this.store.dispatch(accountActions.updateStatus({ isAccessRefused }));
    return errors;
  }

  /** Fetches one page of each requested collection that has not just failed. Returns false if there is none. */
  pullRequestedPages(): Promise<boolean> {
    const collections = [...this.requestedCollections].filter((name) => !this.errors.has(name));
    this.requestedCollections.clear();
    return this.pullPages(collections, (collection) => {
      this.inFlightCollections.add(collection);
      return this.fetchRequestedPage(collection).finally(() =>
        this.inFlightCollections.delete(collection),
      );
    });
  }

  /** Fetches one older page of each collection that is still restoring. Returns true if more remain. */
  async pullHistoryPages(): Promise<boolean> {
    const listRestoringCollections = (): DatedCollection[] =>
      DATED_COLLECTIONS.filter(
        (collection) => this.state[collection]?.historyCursor && !this.errors.has(collection),
      );
    await this.pullPages(listRestoringCollections(), (collection) =>
      this.fetchHistoryPage(collection),
    );
    return listRestoringCollections().length > 0;
  }

  private async pullPages<Name extends CollectionName>(
    collections: Name[],
    fetchPage: (collection: Name) => Promise<PulledPage>,
  ): Promise<boolean> {
    if (collections.length === 0) return false;
    const pages: PulledPage[] = [];
    await Promise.all(
      collections.map((collection) =>
        fetchPage(collection).then(
          (page) => pages.push(page),
          (error: unknown) => this.errors.set(collection, error),
        ),
      ),
    );
    await this.applyPages(pages).catch((error: unknown) =>
      pages.forEach(({ collection }) => this.errors.set(collection, error)),
    );
    return true;
  }

  private async fetchRequestedPage(collection: CollectionName): Promise<PulledPage> {
    if (!this.state[collection] && isDatedCollection(collection))
      return this.fetchHistoryPage(collection);
    if (collection === 'users') return this.fetchUser();

    const { changeCursor = null, historyCursor = null } = this.state[collection] ?? {};
    const pulledAt = this.serverClock.getNow();
    const { rows, nextCursor, latestChange } = await this.remoteRows.fetchChanges(
      collection,
      changeCursor,
    );
    if (nextCursor) {
      this.requestPull([collection]);
      return { collection, rows, progress: { changeCursor: nextCursor, historyCursor } };
    }
    const lastChange = latestChange ?? changeCursor;
    const finalCursor = lastChange && getNextChangeCursor(lastChange, pulledAt);
    return { collection, rows, progress: { changeCursor: finalCursor, historyCursor, pulledAt } };
  }

  /** The user row is always sent, so its cursor only records its version. */
  private async fetchUser(): Promise<PulledPage> {
    const pulledAt = this.serverClock.getNow();
    const { rows, latestChange } = await this.remoteRows.fetchChanges('users', null);
    return {
      collection: 'users',
      rows,
      progress: { changeCursor: latestChange, historyCursor: null, pulledAt },
    };
  }

  private async fetchHistoryPage(collection: DatedCollection): Promise<PulledPage> {
    const progress = this.state[collection];
    const pulledAt = this.serverClock.getNow();
    const { rows, nextCursor, latestChange } = await this.remoteRows.fetchHistory(
      collection,
      progress?.historyCursor ?? null,
    );
    const changeCursor = latestChange && getNextChangeCursor(latestChange, pulledAt);
    return {
      collection,
      rows,
      progress: { ...(progress ?? { changeCursor, pulledAt }), historyCursor: nextCursor },
    };
  }

  /** Rows are stored before their cursors, so a kill in between repeats a page instead of skipping it. */
  private async applyPages(pages: PulledPage[]): Promise<void> {
    if (pages.length === 0) return;
    const state: PullState = {
      ...this.state,
      ...Object.fromEntries(pages.map((page) => [page.collection, page.progress])),
    };
    const isUserChanged = !isEqualValue(state.users?.changeCursor, this.state.users?.changeCursor);
    await this.database.applyServerRows(
      pages
        .filter(({ collection }) => collection !== 'users' || isUserChanged)
        .flatMap(({ collection, rows }) => rows.map((row) => ({ collection, row }))),
    );

    state.isFirstSyncPending &&= !FIRST_SYNC_COLLECTIONS.every(
      (collection) => state[collection]?.pulledAt,
    );
    const changedCollections =
      isUserChanged && this.state.users ? COLLECTIONS.filter(isConfigurationCollection) : [];
    for (const collection of changedCollections) {
      // Without `pulledAt` they are still due after a kill.
      const progress = state[collection];
      if (progress) state[collection] = { ...progress, pulledAt: undefined };
    }
    await this.storage.writeValue(PULL_STATE_KEY, state);
    this.state = state;
    this.requestPull(changedCollections);
    this.publishProgress();
  }

  private publishProgress(): void {
    const status = {
      hasConfiguration: !this.state.isFirstSyncPending,
      restoredFromDates: getRestoredFromDates(this.state),
    };
    const { hasConfiguration, restoredFromDates } = this.store.getState();
    if (!isEqualValue(status, { hasConfiguration, restoredFromDates }))
      this.store.dispatch(accountActions.updateStatus(status));
  }
}
