import { applyCatalogueChanges, type RecordingDocument } from '@midpath/core';
import { Mutex } from 'async-mutex';
import { BackendError, type Services } from '@/services';
import { ObservableState } from '@/sync';
import { readCatalogueCache, writeCatalogueCache, type CatalogueSnapshot } from './catalogueCache';

export interface CatalogueState extends CatalogueSnapshot {
  isCacheLoaded: boolean;
  hasRefreshFailed: boolean;
}

type CatalogueServices = Pick<
  Services,
  'crashReporter' | 'createId' | 'plainStorage' | 'remoteCatalogue'
>;

/** The phone's copy of the imported recordings. Nothing is read until a screen asks. */
export class Catalogue extends ObservableState<CatalogueState> {
  private readonly mutex = new Mutex();

  constructor(private readonly services: CatalogueServices) {
    super({
      recordings: [],
      cursor: null,
      isComplete: false,
      isCacheLoaded: false,
      hasRefreshFailed: false,
    });
  }

  /** An unreadable cache counts as empty, so the next refresh downloads everything. */
  loadCache(): Promise<void> {
    const { plainStorage, crashReporter } = this.services;
    return this.mutex.runExclusive(async () => {
      if (this.state.isCacheLoaded) return;
      const snapshot = await readCatalogueCache(plainStorage).catch(crashReporter.reportError);
      this.setState({ ...this.state, ...(snapshot ?? {}), isCacheLoaded: true });
    });
  }

  /** Fetches what changed since the last refresh. Never rejects. */
  async refreshRecordings(): Promise<void> {
    await this.loadCache();
    await this.mutex
      .runExclusive(() => this.pullChanges())
      .catch(this.services.crashReporter.reportError);
  }

  private async pullChanges(): Promise<void> {
    const { remoteCatalogue, plainStorage, createId, crashReporter } = this.services;
    this.setState({ ...this.state, hasRefreshFailed: false });
    const previous = this.state;
    const changes: RecordingDocument[] = [];
    let { cursor } = previous;
    let hasMore = true;
    try {
      while (hasMore) {
        const page = await remoteCatalogue.fetchChanges(cursor);
        changes.push(...page.documents);
        cursor = page.cursor;
        hasMore = page.hasMore;
      }
    } catch (error) {
      // The pages that did arrive are kept, and the next refresh continues after them.
      if (!(error instanceof BackendError)) crashReporter.reportError(error);
    }

    const snapshot: CatalogueSnapshot = {
      recordings:
        changes.length > 0
          ? applyCatalogueChanges(previous.recordings, changes)
          : previous.recordings,
      cursor,
      isComplete: previous.isComplete || !hasMore,
    };
    this.setState({ ...previous, ...snapshot, hasRefreshFailed: hasMore });
    if (changes.length > 0 || snapshot.isComplete !== previous.isComplete)
      await writeCatalogueCache(plainStorage, snapshot, createId());
  }
}
