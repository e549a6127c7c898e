import {
  addDays,
  ALL_DATES,
  COLLECTIONS,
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

type PullState = Partial<Record<CollectionName, CollectionProgress>>;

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
  private state: PullState = {};
  private readonly requestedCollections = new Set<CollectionName>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly remoteRows: RemoteRows,
    private readonly serverClock: ServerClock,
    private readonly store: AccountStore,
    private readonly storage: EncryptedStorage,
  ) {}

  async loadState(): Promise<void> {
    this.state = (await this.storage.readValue<PullState>(PULL_STATE_KEY)) ?? {};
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
    try {
      await this.applyPages(
        await Promise.all(collections.map((collection) => this.fetchRequestedPage(collection))),
      );
    } catch (error) {
      this.requestPull(collections);
      throw error;
    }
    return true;
  }

  /** Fetches one older page of each collection that is still restoring. Returns false if none is. */
  async pullHistoryPages(): Promise<boolean> {
    const collections = DATED_COLLECTIONS.filter(
      (collection) => this.state[collection]?.historyCursor,
    );
    if (collections.length === 0) return false;
    await this.applyPages(
      await Promise.all(collections.map((collection) => this.fetchHistoryPage(collection))),
    );
    return true;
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
    const hasConfiguration = COLLECTIONS.every((collection) => this.state[collection]);
    this.store.dispatch(accountActions.updateStatus({ hasConfiguration, restoredFromDates }));
  }
}
