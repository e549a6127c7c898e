import {
  buildExcessItemEdits,
  type MergedRow,
  type Operation,
  type StampedOperation,
} from '@midpath/core';
import { getErrorReason, type RemoteRows } from '@/services/backend/Backend';
import { accountActions, type AccountStore } from './accountSlice';
import { buildPurgedCardEdits } from './buildPurgedCardEdits';
import type { LocalDatabase } from './LocalDatabase';
import { selectBatch } from './selectBatch';
import type { ServerClock } from './ServerClock';

const MAX_BATCH_BYTE_COUNT = 256_000;
const MIN_BATCH_BYTE_COUNT = 1000;
/** A commit that races another phone's is denied too, so one denial proves nothing. */
const MAX_REFUSAL_COUNT = 3;

/** Replays the write queue to the server. */
export class OperationPusher {
  /** Denials per operation sequence. They are not stored, so each launch tries again. */
  private readonly refusalCounts = new Map<number, number>();
  private maxByteCount = MAX_BATCH_BYTE_COUNT;

  constructor(
    private readonly database: LocalDatabase,
    private readonly remoteRows: RemoteRows,
    private readonly serverClock: ServerClock,
    private readonly store: AccountStore,
  ) {}

  /** Sends every operation that is not held back. If storing a result fails, it sends the rest and then rejects. */
  async pushOperations(): Promise<void> {
    const storageErrors: unknown[] = [];
    const committedSequences = new Set<number>();
    while (this.store.getState().pendingOperationCount > 0) {
      const operations = (await this.database.loadOperations()).filter(
        ({ sequence }) => !committedSequences.has(sequence),
      );
      this.publishRefusals(operations.filter((operation) => this.isRefused(operation)));
      const batch = await this.stampBatch(
        selectBatch(operations, {
          maxByteCount: this.maxByteCount,
          isRefused: (operation) => this.isRefused(operation),
          isSuspected: (operation) => this.countRefusals(operation) > 0,
        }),
      );
      if (batch.length === 0) break;

      const mergedRows = await this.commitBatch(batch);
      if (!mergedRows) continue;
      batch.forEach(({ sequence }) => committedSequences.add(sequence));
      await this.storeResult(batch, mergedRows).catch((error: unknown) =>
        storageErrors.push(error),
      );
    }
    if (storageErrors.length > 0) throw storageErrors[0];
  }

  clearRefusals(): void {
    this.refusalCounts.clear();
    this.publishRefusals([]);
  }

  /** With full storage the server is the only durable place left, so a failure to store the stamps does not reject. */
  private async stampBatch(operations: Operation[]): Promise<StampedOperation[]> {
    if (operations.length === 0) return [];
    await this.serverClock.refreshOffset();
    const batch = operations.map((operation) => this.serverClock.stampOperation(operation));
    // The clock is stored only after the stamps. Otherwise a relaunch would stamp these as the newest edits.
    await this.database.replaceOperations(batch).then(
      () => this.serverClock.persistStamps(),
      () => undefined,
    );
    return batch;
  }

  /** Returns null if the rules deny the batch. */
  private async commitBatch(batch: StampedOperation[]): Promise<MergedRow[] | null> {
    try {
      const mergedRows = await this.remoteRows.commitOperations(batch);
      this.maxByteCount = Math.min(2 * this.maxByteCount, MAX_BATCH_BYTE_COUNT);
      return mergedRows;
    } catch (error) {
      if (getErrorReason(error) !== 'refused') {
        this.maxByteCount = Math.max(this.maxByteCount / 4, MIN_BATCH_BYTE_COUNT);
        throw error;
      }
      for (const operation of batch)
        this.refusalCounts.set(operation.sequence, this.countRefusals(operation) + 1);
      return null;
    }
  }

  private async storeResult(batch: StampedOperation[], mergedRows: MergedRow[]): Promise<void> {
    const editGroups = [
      ...(await buildPurgedCardEdits(this.database, this.store, { batch, mergedRows })),
      ...buildExcessItemEdits(batch, mergedRows).map((edit) => [edit]),
    ];
    if (editGroups.length > 0) {
      this.database.applyEdits(editGroups, this.serverClock.getEditTimes());
      await this.database.persistEdits();
    }
    await this.database.applyServerRows(mergedRows, batch);
  }

  private countRefusals(operation: Operation): number {
    return this.refusalCounts.get(operation.sequence) ?? 0;
  }

  private isRefused(operation: Operation): boolean {
    return this.countRefusals(operation) >= MAX_REFUSAL_COUNT;
  }

  private publishRefusals(refusedOperations: Operation[]): void {
    if (refusedOperations.length + this.store.getState().refusedOperations.length > 0)
      this.store.dispatch(accountActions.updateStatus({ refusedOperations }));
  }
}
