import {
  ALL_DATES,
  countDaysBetween,
  DATED_COLLECTIONS,
  splitImportBatches,
  type ImportItem,
} from '@midpath/core';
import { Mutex } from 'async-mutex';
import { getToday } from '@/services/device/getToday';
import type { Services } from '@/services/Services';
import { ObservableState, type Account, type AccountState } from '@/sync';
import { applyBatch } from './applyBatch';
import { ImportStorage, type ImportRecord } from './ImportStorage';

export const UNDO_RETENTION_DAY_COUNT = 30;

export interface ImportJobState {
  /** Oldest first. Undefined until they are read. */
  records: ImportRecord[] | undefined;
  hasFailed: boolean;
}

/** Applies and undoes one account's imports. It stores its progress, so a killed app continues where it stopped. */
export class ImportJob extends ObservableState<ImportJobState> {
  private readonly mutex = new Mutex();
  private readonly storage: ImportStorage;

  constructor(
    private readonly account: Account,
    /** Returns undefined once `account` is no longer the open account. */
    private readonly getAccountState: () => AccountState | undefined,
    private readonly services: Pick<Services, 'clock' | 'crashReporter'>,
  ) {
    super({ records: undefined, hasFailed: false });
    this.storage = new ImportStorage(account.storage.imports);
  }

  /** Stores a plan without applying it: call `resumeWork` next. If it rejects, nothing is imported. */
  storeImport(id: string, fileName: string, items: readonly ImportItem[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const batches = splitImportBatches(items);
      const record: ImportRecord = {
        id,
        fileName,
        date: getToday(this.services.clock),
        cardCount: items.filter(({ type }) => type === 'card').length,
        phase: 'storing',
        batchCount: batches.length,
        appliedBatchCount: 0,
      };
      await this.saveRecord(record);
      for (const [index, batch] of batches.entries())
        await this.storage.writeBatch(record, index, batch);
      await this.saveRecord({ ...record, phase: 'importing' });
    });
  }

  /** Finishes every interrupted import or undo, and removes expired records. A failure sets `hasFailed`. */
  resumeWork(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.setState({ ...this.state, hasFailed: false });
      try {
        for (const record of await this.loadRecords()) await this.processRecord(record);
      } catch (error) {
        if (this.getAccountState()) this.services.crashReporter.reportError(error);
        this.setState({ ...this.state, hasFailed: true });
      }
    });
  }

  /** Marks an import, finished or not, to be undone: call `resumeWork` next. */
  storeUndo(id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const record = (await this.loadRecords()).find((other) => other.id === id);
      if (!record) return;
      // An interrupted import can have applied one batch more than it recorded.
      const appliedBatchCount = Math.min(record.batchCount, record.appliedBatchCount + 1);
      await this.saveRecord({ ...record, phase: 'undoing', appliedBatchCount });
    });
  }

  private async processRecord(record: ImportRecord): Promise<void> {
    if (record.phase === 'importing') return this.importBatches(record);
    if (record.phase === 'undoing') await this.undoBatches(record);
    const ageInDays = countDaysBetween(record.date, getToday(this.services.clock));
    if (record.phase === 'imported' && ageInDays <= UNDO_RETENTION_DAY_COUNT) return;
    await this.storage.removeBatches(record);
    await this.saveRecords((await this.loadRecords()).filter(({ id }) => id !== record.id));
  }

  private async importBatches(record: ImportRecord): Promise<void> {
    for (let index = record.appliedBatchCount; index < record.batchCount; index += 1) {
      const items = await this.storage.readBatch(record, index);
      if (!items) throw new Error(`the stored import has no batch at index=${index}`);
      await this.saveBatch(items, 'import');
      await this.saveRecord({ ...record, appliedBatchCount: index + 1 });
    }
    await this.saveRecord({ ...record, phase: 'imported', appliedBatchCount: record.batchCount });
  }

  private async undoBatches(record: ImportRecord): Promise<void> {
    for (let index = record.appliedBatchCount - 1; index >= 0; index -= 1) {
      await this.saveBatch((await this.storage.readBatch(record, index)) ?? [], 'undo');
      await this.saveRecord({ ...record, appliedBatchCount: index });
    }
  }

  private async saveBatch(items: ImportItem[], direction: 'import' | 'undo'): Promise<void> {
    this.requireAccountState();
    await this.account.loadRowsInRange(DATED_COLLECTIONS, ALL_DATES);
    if (!(await applyBatch(this.account, this.requireAccountState(), items, direction)))
      throw new Error(`storage refused a batch with direction=${direction}`);
  }

  /** After sign-out the job must neither read another account's rows nor write to cleared storage. */
  private requireAccountState(): AccountState {
    const state = this.getAccountState();
    if (!state) throw new Error('the account of the import is closed');
    return state;
  }

  private async loadRecords(): Promise<ImportRecord[]> {
    if (this.state.records) return this.state.records;
    const records = await this.storage.readRecords();
    this.setState({ ...this.state, records });
    return records;
  }

  private async saveRecord(record: ImportRecord): Promise<void> {
    const records = await this.loadRecords();
    await this.saveRecords([...records.filter(({ id }) => id !== record.id), record]);
  }

  private async saveRecords(records: ImportRecord[]): Promise<void> {
    this.requireAccountState();
    await this.storage.writeRecords(records);
    this.setState({ ...this.state, records });
  }
}
