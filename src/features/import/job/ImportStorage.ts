import type { ImportItem } from '@midpath/core';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

/** One import on this phone. Its batches are both the work to do and what an undo removes. */
export interface ImportRecord {
  id: string;
  fileName: string;
  /** The local date on which it started. */
  date: string;
  cardCount: number;
  /** While `storing`, its batches are being written, and the account is unchanged. */
  phase: 'storing' | 'importing' | 'imported' | 'undoing';
  batchCount: number;
  /** It rises during the import, and falls during an undo. */
  appliedBatchCount: number;
}

const RECORDS_KEY = 'records';

export function isRecordActive({ phase }: ImportRecord): boolean {
  return phase === 'importing' || phase === 'undoing';
}

function getBatchKey({ id }: ImportRecord, batchIndex: number): string {
  return `batches/${id}/${batchIndex}`;
}

export class ImportStorage {
  constructor(private readonly storage: EncryptedStorage) {}

  async readRecords(): Promise<ImportRecord[]> {
    return (await this.storage.readValue<ImportRecord[]>(RECORDS_KEY)) ?? [];
  }

  writeRecords(records: readonly ImportRecord[]): Promise<void> {
    return this.storage.writeValue(RECORDS_KEY, records);
  }

  readBatch(record: ImportRecord, batchIndex: number): Promise<ImportItem[] | undefined> {
    return this.storage.readValue(getBatchKey(record, batchIndex));
  }

  writeBatch(
    record: ImportRecord,
    batchIndex: number,
    items: readonly ImportItem[],
  ): Promise<void> {
    return this.storage.writeValue(getBatchKey(record, batchIndex), items);
  }

  removeBatches(record: ImportRecord): Promise<void> {
    return this.storage.removeValues(
      Array.from({ length: record.batchCount }, (_, index) => getBatchKey(record, index)),
    );
  }
}
