import { getRowKey, type CollectionName, type Operation, type RowWrite } from '@midpath/core';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

export function getWriteKey(write: RowWrite): string {
  return getRowKey(write.collection, write.row.id);
}

/** The edits that the server has not confirmed, in order, with one storage key per operation. */
export class WriteQueue {
  private readonly operations = new Map<number, Operation>();
  private readonly writesByRow = new Map<string, RowWrite[]>();
  private readonly unsavedSequences = new Set<number>();
  private nextSequence = 1;

  constructor(private readonly storage: EncryptedStorage) {}

  get operationCount(): number {
    return this.operations.size;
  }

  get hasUnsavedOperations(): boolean {
    return this.unsavedSequences.size > 0;
  }

  async loadOperations(): Promise<void> {
    const stored = await this.storage.readValues<Operation>(await this.storage.listKeys());
    for (const operation of [...stored.values()].sort(
      (left, right) => left.sequence - right.sequence,
    )) {
      if (!this.operations.has(operation.sequence)) this.indexOperation(operation);
    }
  }

  listOperations(): Operation[] {
    return [...this.operations.values()];
  }

  listRowWrites(collection: CollectionName, id: string): readonly RowWrite[] {
    return this.writesByRow.get(getRowKey(collection, id)) ?? [];
  }

  /** Adds an operation in memory. It is durable once `persistUnsavedOperations` resolves. */
  appendOperation(writes: RowWrite[], deviceTime: number): void {
    this.unsavedSequences.add(this.nextSequence);
    this.indexOperation({ sequence: this.nextSequence, deviceTime, updatedAt: null, writes });
  }

  /** Replaces queued operations in memory. The new versions are also stored by `persistUnsavedOperations`. */
  replaceOperations(operations: readonly Operation[]): void {
    for (const operation of operations) {
      this.operations.set(operation.sequence, operation);
      this.unsavedSequences.add(operation.sequence);
    }
  }

  async persistUnsavedOperations(): Promise<void> {
    const sequences = [...this.unsavedSequences];
    await this.storage.writeValues(
      sequences.map((sequence) => [String(sequence), this.operations.get(sequence)]),
    );
    sequences.forEach((sequence) => this.unsavedSequences.delete(sequence));
  }

  async removeOperations(operations: readonly Operation[]): Promise<void> {
    await this.storage.removeValues(operations.map(({ sequence }) => String(sequence)));
    for (const { sequence, writes } of operations) {
      this.operations.delete(sequence);
      this.unsavedSequences.delete(sequence);
      for (const write of writes) {
        const remainingWrites = this.listRowWrites(write.collection, write.row.id).filter(
          (other) => other !== write,
        );
        if (remainingWrites.length > 0) this.writesByRow.set(getWriteKey(write), remainingWrites);
        else this.writesByRow.delete(getWriteKey(write));
      }
    }
  }

  private indexOperation(operation: Operation): void {
    this.operations.set(operation.sequence, operation);
    this.nextSequence = operation.sequence + 1;
    for (const write of operation.writes) {
      this.writesByRow.set(getWriteKey(write), [
        ...this.listRowWrites(write.collection, write.row.id),
        write,
      ]);
    }
  }
}
