import type { MergedRow, Operation, StampedOperation } from '@midpath/core';
import { getErrorReason, type RemoteRows } from '@/services/backend/Backend';
import { accountActions, type AccountStore } from './accountSlice';
import type { LocalDatabase } from './LocalDatabase';
import type { ServerClock } from './ServerClock';
import { getWriteKey } from './WriteQueue';

const MAX_BATCH_OPERATION_COUNT = 20;
/** A transaction that races another phone's is denied by the staleness rule, so one denial proves nothing. */
const MAX_REFUSAL_COUNT = 3;

/** Replays the write queue to the server, in order. */
export class OperationPusher {
  /** Denials per operation sequence. They are not stored, so each launch tries again. */
  private readonly refusalCounts = new Map<number, number>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly remoteRows: RemoteRows,
    private readonly serverClock: ServerClock,
    private readonly store: AccountStore,
  ) {}

  /** Sends every operation that is not held back. If storing a result fails, it sends the rest and then rejects. */
  async pushOperations(): Promise<void> {
    const storageErrors: unknown[] = [];
    let lastCommittedSequence = 0;
    for (;;) {
      await this.serverClock.refreshOffset();
      const batch = await this.database.updateOperations((operations) =>
        this.selectBatch(operations, lastCommittedSequence).map((operation) =>
          this.serverClock.stampOperation(operation),
        ),
      );
      if (batch.length === 0) break;
      await this.serverClock.persistState();

      const mergedRows = await this.commitBatch(batch);
      if (!mergedRows) continue;
      lastCommittedSequence = Math.max(...batch.map(({ sequence }) => sequence));
      await this.database
        .applyServerRows(mergedRows, batch)
        .catch((error: unknown) => storageErrors.push(error));
    }
    if (storageErrors.length > 0) throw storageErrors[0];
  }

  clearRefusals(): void {
    this.refusalCounts.clear();
    this.publishRefusals();
  }

  /** Returns null if the rules deny the batch. */
  private async commitBatch(batch: StampedOperation[]): Promise<MergedRow[] | null> {
    try {
      return await this.remoteRows.commitOperations(batch);
    } catch (error) {
      if (getErrorReason(error) !== 'refused') throw error;
      for (const operation of batch)
        this.refusalCounts.set(operation.sequence, this.countRefusals(operation) + 1);
      this.publishRefusals();
      return null;
    }
  }

  /** Skips refused operations, and later ones on the same rows, so that unrelated rows keep syncing. */
  private selectBatch(operations: Operation[], lastCommittedSequence: number): Operation[] {
    const blockedRowKeys = new Set<string>();
    const batch: Operation[] = [];
    for (const operation of operations) {
      const rowKeys = operation.writes.map(getWriteKey);
      if (this.isRefused(operation) || rowKeys.some((key) => blockedRowKeys.has(key))) {
        rowKeys.forEach((key) => blockedRowKeys.add(key));
      } else if (operation.sequence <= lastCommittedSequence) {
        continue;
      } else if (this.countRefusals(operation) > 0) {
        // The operations of a denied batch are sent alone, to find the one at fault.
        return batch.length > 0 ? batch : [operation];
      } else {
        batch.push(operation);
        if (batch.length === MAX_BATCH_OPERATION_COUNT) break;
      }
    }
    return batch;
  }

  private countRefusals(operation: Operation): number {
    return this.refusalCounts.get(operation.sequence) ?? 0;
  }

  private isRefused(operation: Operation): boolean {
    return this.countRefusals(operation) >= MAX_REFUSAL_COUNT;
  }

  private publishRefusals(): void {
    const refusedOperations = this.database
      .listOperations()
      .filter((operation) => this.isRefused(operation));
    this.store.dispatch(accountActions.updateStatus({ refusedOperations }));
  }
}
