import {
  addDays,
  ALL_DATES,
  DATED_COLLECTIONS,
  isDatedCollection,
  type CollectionName,
  type DatedCollection,
  type ServerRow,
} from '@midpath/core';
import type { ChangeCursor, HistoryCursor, RemoteRows } from '@/services/backend/Backend';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { accountActions, type AccountStatus, type AccountStore } from './accountSlice';
import type { LocalDatabase } from './LocalDatabase';
import type { ServerClock } from './ServerClock';

export const PULL_STATE_KEY = 'pullState';

/** A write can commit after a later `syncedAt` is already visible, so each pull overlaps the last by this much. */
const PULL_OVERLAP_MS = 30_000;

interface CollectionProgress {
  changeCursor: ChangeCursor;
  /** Where the newest-first download of a dated collection continues. Null once it is complete. */
  historyCursor: HistoryCursor | null;
}

type PullState = Partial<Record<CollectionName, CollectionProgress>> & {
  /** True from the first stored page until each of `FIRST_SYNC_COLLECTIONS` has one. */
  isFirstSyncPending?: boolean;
};

/** What a new phone needs before it can show the card, Crisis and a true sharing status. */
const FIRST_SYNC_COLLECTIONS: CollectionName[] = [
  'users',
  'targets',
  'activities',
  'skills',
  'cardSkills',
  'crisisItems',
  'safetyPlanItems',
  'entitlements',
  'shareGrants',
];

const INITIAL_STATE: PullState = { isFirstSyncPending: true };

interface PulledPage {
  collection: CollectionName;
  rows: ServerRow[];
  progress: CollectionProgress;
}

/**
 * Downloads rows a page at a time. A new phone restores dated collections newest first; every
 * later change arrives through the `(syncedAt, id)` cursor.
 */
export class RowPuller {
  private state = INITIAL_STATE;
  private readonly requestedCollections = new Set<CollectionName>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly remoteRows: RemoteRows,
    private readonly serverClock: ServerClock,
    private readonly store: AccountStore,
    private readonly storage: EncryptedStorage,
  ) {}

  async loadState(): Promise<void> {
    this.state = (await this.storage.readValue<PullState>(PULL_STATE_KEY)) ?? INITIAL_STATE;
    this.publishProgress();
  }

  requestPull(collections: readonly CollectionName[]): void {
    collections.forEach((collection) => this.requestedCollections.add(collection));
  }

  /** Fetches one page of each requested collection. Returns false if none was requested. */
  async pullRequestedPages(): Promise<boolean> {
    const collections = [...this.requestedCollections];
    if (collections.length === 0) return false;
    this.requestedCollections.clear();
    await this.pullPages(collections, (collection) => this.fetchRequestedPage(collection));
    return true;
  }

  /** Fetches one older page of each collection that is still restoring. Returns false if none is. */
  async pullHistoryPages(): Promise<boolean> {
    const collections = DATED_COLLECTIONS.filter(
      (collection) => this.state[collection]?.historyCursor,
    );
    if (collections.length === 0) return false;
    await this.pullPages(collections, (collection) => this.fetchHistoryPage(collection));
    return true;
  }

  /** Stores the pages that arrive, requests the other collections again, and then rejects if there are any. */
  private async pullPages<Name extends CollectionName>(
    collections: Name[],
    fetchPage: (collection: Name) => Promise<PulledPage>,
  ): Promise<void> {
    const results = await Promise.allSettled(collections.map(fetchPage));
    this.requestPull(collections.filter((_, index) => results[index]?.status === 'rejected'));
    await this.applyPages(
      results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
    ).catch((error: unknown) => {
      this.requestPull(collections);
      throw error;
    });
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private getCurrentCursor(): ChangeCursor {
    return {
      seconds: Math.floor((this.serverClock.getNow() - PULL_OVERLAP_MS) / 1000),
      nanoseconds: 0,
      id: null,
    };
  }

  private async fetchRequestedPage(collection: CollectionName): Promise<PulledPage> {
    const progress = this.state[collection];
    if (!progress && isDatedCollection(collection)) return this.fetchHistoryPage(collection);

    const cursorAtStart = this.getCurrentCursor();
    const { rows, nextCursor } = await this.remoteRows.fetchChanges(
      collection,
      progress?.changeCursor ?? null,
    );
    if (nextCursor) this.requestedCollections.add(collection);
    const historyCursor = progress?.historyCursor ?? null;
    return {
      collection,
      rows,
      progress: { changeCursor: nextCursor ?? cursorAtStart, historyCursor },
    };
  }

  private async fetchHistoryPage(collection: DatedCollection): Promise<PulledPage> {
    const { changeCursor = this.getCurrentCursor(), historyCursor = null } =
      this.state[collection] ?? {};
    const { rows, nextCursor } = await this.remoteRows.fetchHistory(collection, historyCursor);
    return { collection, rows, progress: { changeCursor, historyCursor: nextCursor } };
  }

  /** Rows are stored before their cursors, so a kill in between repeats a page instead of skipping it. */
  private async applyPages(pages: PulledPage[]): Promise<void> {
    await this.database.applyServerRows(
      pages.flatMap(({ collection, rows }) => rows.map((row) => ({ collection, row }))),
    );
    const state = {
      ...this.state,
      ...Object.fromEntries(pages.map((page) => [page.collection, page.progress])),
    };
    state.isFirstSyncPending &&= !FIRST_SYNC_COLLECTIONS.every((collection) => state[collection]);
    await this.storage.writeValue(PULL_STATE_KEY, state);
    this.state = state;
    this.publishProgress();
  }

  private publishProgress(): void {
    const restoredFromDates: AccountStatus['restoredFromDates'] = {};
    for (const collection of DATED_COLLECTIONS) {
      const progress = this.state[collection];
      if (!progress) continue;
      // A page can end partway through its last date.
      restoredFromDates[collection] = progress.historyCursor
        ? addDays(progress.historyCursor.date, 1)
        : ALL_DATES.startDate;
    }
    const hasConfiguration = !this.state.isFirstSyncPending;
    this.store.dispatch(accountActions.updateStatus({ hasConfiguration, restoredFromDates }));
  }
}
