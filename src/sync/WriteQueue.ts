import type { CollectionName, Operation, RowWrite } from '@midpath/core';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { isFormat1QueueKey, migrateFormat1Queue } from './migrateFormat1Queue';
import {
  buildSegments,
  COMPACTION_INTERVAL,
  compactSegments,
  getSegmentKey,
  parseSegmentKey,
  type Segment,
  type SegmentKey,
} from './queueSegments';
import { RowWriteIndex } from './RowWriteIndex';

/** The edits that the server has not confirmed. They are stored by partition, so launch reads only recent ones. */
export class WriteQueue {
  private segments: Segment[] = [];
  private unloadedKeys: SegmentKey[] = [];
  /** The stored keys whose values have been read or written. */
  private readonly loadedKeys = new Set<string>();
  private readonly writeIndex = new RowWriteIndex();
  private readonly unsavedSequences = new Set<number>();
  private nextSequence = 1;

  constructor(private readonly storage: EncryptedStorage) {}

  get operationCount(): number {
    return (
      this.segments.reduce((count, { operations }) => count + operations.length, 0) +
      this.unloadedKeys.reduce((count, { operationCount }) => count + operationCount, 0)
    );
  }

  get hasUnsavedOperations(): boolean {
    return this.unsavedSequences.size > 0;
  }

  /** Lists the stored segments without reading them. */
  async loadKeys(): Promise<void> {
    const keys = (await this.storage.listKeys()).filter((key) => !this.loadedKeys.has(key));
    const format1Values = await this.storage.readValues<Operation>(keys.filter(isFormat1QueueKey));
    this.unloadedKeys = keys.filter((key) => !isFormat1QueueKey(key)).map(parseSegmentKey);
    for (const { lastSequence } of this.unloadedKeys)
      this.nextSequence = Math.max(this.nextSequence, lastSequence + 1);
    for (const key of format1Values.keys()) this.loadedKeys.add(key);
    this.addSegments(buildSegments(migrateFormat1Queue([...format1Values.values()])));
  }

  async loadPartitions(shouldLoad: (partition: string) => boolean): Promise<void> {
    const keys = this.unloadedKeys.filter(({ partition }) => shouldLoad(partition));
    if (keys.length === 0) return;
    const values = await this.storage.readValues<Operation[]>(keys.map(({ key }) => key));
    this.unloadedKeys = this.unloadedKeys.filter(({ partition }) => !shouldLoad(partition));
    // A kill between writing a segment and removing its predecessors leaves an operation in both.
    const sequences = new Set(this.listOperations().map(({ sequence }) => sequence));
    for (const { key, partition, operationCount } of keys) {
      const operations = (values.get(key) ?? []).filter(({ sequence }) => !sequences.has(sequence));
      operations.forEach(({ sequence }) => sequences.add(sequence));
      this.loadedKeys.add(key);
      if (operations.length > 0)
        this.addSegments([
          { partition, operations, isStored: operations.length === operationCount },
        ]);
    }
  }

  /** Returns the loaded operations in order. */
  listOperations(): Operation[] {
    return this.segments
      .flatMap(({ operations }) => operations)
      .sort((left, right) => left.sequence - right.sequence);
  }

  /** Returns the loaded writes of the matching partitions, in no particular order. */
  listPartitionWrites(isIncluded: (partition: string) => boolean): RowWrite[] {
    return this.segments
      .filter(({ partition }) => isIncluded(partition))
      .flatMap(({ operations }) => operations.flatMap(({ writes }) => writes));
  }

  listRowWrites(collection: CollectionName, id: string): readonly RowWrite[] {
    return this.writeIndex.listWrites(collection, id);
  }

  /** Adds operations in memory. They are durable once `persistChanges` resolves. */
  appendOperations(newOperations: readonly Omit<Operation, 'sequence' | 'updatedAt'>[]): void {
    const operations = newOperations.map((operation, index) => ({
      ...operation,
      sequence: this.nextSequence + index,
      updatedAt: null,
    }));
    operations.forEach(({ sequence }) => this.unsavedSequences.add(sequence));
    this.addSegments(buildSegments(operations));
    for (const { sequence, isBulk } of operations) {
      if (!isBulk && sequence % COMPACTION_INTERVAL === 0)
        this.segments = compactSegments(this.segments, sequence);
    }
  }

  /** Replaces the operations with the same sequences in memory. Call `persistChanges` next. */
  replaceOperations(operations: readonly Operation[]): void {
    const replacements = new Map(operations.map((operation) => [operation.sequence, operation]));
    this.updateSegments((operation) => replacements.get(operation.sequence) ?? operation);
  }

  /** Removes operations from memory. Call `persistChanges` next. */
  removeOperations(operations: readonly Operation[]): void {
    const sequences = new Set(operations.map(({ sequence }) => sequence));
    sequences.forEach((sequence) => this.unsavedSequences.delete(sequence));
    this.updateSegments((operation) => (sequences.has(operation.sequence) ? null : operation));
    operations.forEach((operation) => this.writeIndex.removeOperation(operation));
  }

  /** Makes storage match memory. It writes before it removes, so a kill in between loses nothing. */
  async persistChanges(): Promise<void> {
    const sequences = [...this.unsavedSequences];
    const currentKeys = new Set(this.segments.map(getSegmentKey));
    const changedSegments = this.segments.filter(({ isStored }) => !isStored);
    const entries = changedSegments.map(
      (segment) => [getSegmentKey(segment), segment.operations] as const,
    );
    entries.forEach(([key]) => this.loadedKeys.add(key));
    await this.storage.writeValues(entries);
    changedSegments.forEach((segment) => (segment.isStored = true));
    sequences.forEach((sequence) => this.unsavedSequences.delete(sequence));

    const staleKeys = [...this.loadedKeys].filter((key) => !currentKeys.has(key));
    await this.storage.removeValues(staleKeys);
    staleKeys.forEach((key) => this.loadedKeys.delete(key));
  }

  private addSegments(segments: readonly Segment[]): void {
    this.segments.push(...segments);
    for (const operation of segments.flatMap(({ operations }) => operations)) {
      this.nextSequence = Math.max(this.nextSequence, operation.sequence + 1);
      this.writeIndex.addOperation(operation);
    }
  }

  /** `updateOperation` returns its argument to keep it, another operation to replace it, or null to remove it. */
  private updateSegments(updateOperation: (operation: Operation) => Operation | null): void {
    this.segments = this.segments.flatMap((segment) => {
      if (segment.operations.every((operation) => updateOperation(operation) === operation))
        return segment;
      const operations = segment.operations.flatMap(
        (operation) => updateOperation(operation) ?? [],
      );
      return operations.length > 0 ? { ...segment, operations, isStored: false } : [];
    });
  }
}
