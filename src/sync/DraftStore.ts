import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { ObservableState } from './ObservableState';

export interface DraftRecord<Value = unknown> {
  value: Value | undefined;
  /** `unreadable` means that the stored value failed to load, and `unsaved` that `value` is only in memory. */
  status: 'stored' | 'unreadable' | 'unsaved';
}

/** Characters of JSON. Once encrypted, a longer draft could pass Android's 2 MB limit on a value. */
const MAX_DRAFT_LENGTH = 400_000;

/** An account's unfinished input, by key. It is encrypted, survives a restart, and never syncs. */
export class DraftStore extends ObservableState<ReadonlyMap<string, DraftRecord>> {
  private readonly unreadableKeys = new Set<string>();

  constructor(
    private readonly storage: EncryptedStorage,
    private readonly reportError: (error: unknown) => void,
  ) {
    super(new Map());
  }

  /** Reads the stored drafts that have no value in memory. One that cannot be read leaves the others usable. */
  async loadDrafts(): Promise<void> {
    const keys = (await this.storage.listKeys()).filter((key) => this.getDraft(key) === undefined);
    await Promise.all(keys.map((key) => this.loadDraft(key)));
  }

  getDraft<Value>(key: string): Value | undefined {
    return this.state.get(key)?.value as Value | undefined;
  }

  /** Returns the drafts whose keys start with `scope/`, by the rest of the key. */
  listDrafts<Value>(scope: string): Map<string, Value> {
    const drafts = new Map<string, Value>();
    for (const [key, { value }] of this.state) {
      if (key.startsWith(`${scope}/`) && value !== undefined)
        drafts.set(key.slice(scope.length + 1), value as Value);
    }
    return drafts;
  }

  /** Replaces a draft, or removes it if `value` is undefined. Resolves with false if storage did not change. */
  async setDraft(key: string, value: unknown): Promise<boolean> {
    if (value === undefined && !this.state.has(key)) return true;
    const wasUnsaved = this.state.get(key)?.status === 'unsaved';
    this.setRecord(key, { value, status: wasUnsaved ? 'unsaved' : 'stored' });
    const isStored = await this.writeDraft(key, value);
    if (this.getDraft(key) === value)
      this.setRecord(key, { value, status: isStored ? 'stored' : 'unsaved' });
    return isStored;
  }

  private async loadDraft(key: string): Promise<void> {
    try {
      this.setRecord(key, { value: await this.storage.readValue(key), status: 'stored' });
      this.unreadableKeys.delete(key);
    } catch (error) {
      this.reportError(error);
      this.unreadableKeys.add(key);
      this.setRecord(key, { value: undefined, status: 'unreadable' });
    }
  }

  /** A stored value that failed to load is never overwritten. */
  private async writeDraft(key: string, value: unknown): Promise<boolean> {
    const isTooLong = JSON.stringify(value ?? null).length > MAX_DRAFT_LENGTH;
    if (isTooLong || this.unreadableKeys.has(key)) return false;
    try {
      if (value === undefined) await this.storage.removeValues([key]);
      else await this.storage.writeValue(key, value);
      return true;
    } catch (error) {
      this.reportError(error);
      return false;
    }
  }

  private setRecord(key: string, record: DraftRecord): void {
    const previous = this.state.get(key);
    if (previous?.value !== record.value || previous?.status !== record.status)
      this.setState(new Map(this.state).set(key, record));
  }
}
