import { getRowKey, type Operation, type RowWrite } from '@midpath/core';

/** Firestore's documented limit on the field transforms of one commit is 500, and each row has one. */
const MAX_BATCH_ROW_COUNT = 450;

interface BatchRules {
  maxByteCount: number;
  /** True for an operation that the server keeps refusing. */
  isRefused: (operation: Operation) => boolean;
  /** True for an operation of a denied batch. Each is sent alone, to find the one at fault. */
  isSuspected: (operation: Operation) => boolean;
}

function getWriteKey(write: RowWrite): string {
  return getRowKey(write.collection, write.row.id);
}

/** Returns the operations that match `isOrigin`, and those after one of them that share a row with it. */
function collectDependents(
  operations: readonly Operation[],
  isOrigin: (operation: Operation) => boolean,
): Set<Operation> {
  const rowKeys = new Set<string>();
  const dependents = new Set<Operation>();
  for (const operation of operations) {
    if (
      isOrigin(operation) ||
      (rowKeys.size > 0 && operation.writes.some((write) => rowKeys.has(getWriteKey(write))))
    ) {
      operation.writes.forEach((write) => rowKeys.add(getWriteKey(write)));
      dependents.add(operation);
    }
  }
  return dependents;
}

/** Bulk operations wait while there are others, except those that an edit to the same row follows. */
function listSendableOperations(
  operations: readonly Operation[],
  { isRefused }: BatchRules,
): Operation[] {
  const blockedOperations = collectDependents(operations, isRefused);
  const unblockedOperations = operations.filter((operation) => !blockedOperations.has(operation));
  if (!unblockedOperations.some(({ isBulk }) => isBulk)) return unblockedOperations;
  const urgentOperations = collectDependents(
    [...unblockedOperations].reverse(),
    ({ isBulk }) => !isBulk,
  );
  return urgentOperations.size > 0 ? [...urgentOperations].reverse() : unblockedOperations;
}

/** Returns the next operations to send. The edits of one row stay in order, and unrelated rows keep syncing. */
export function selectBatch(operations: readonly Operation[], rules: BatchRules): Operation[] {
  const batch: Operation[] = [];
  const rowKeys = new Set<string>();
  let byteCount = 0;
  for (const operation of listSendableOperations(operations, rules)) {
    operation.writes.forEach((write) => rowKeys.add(getWriteKey(write)));
    byteCount += JSON.stringify(operation).length;
    const isFull = byteCount > rules.maxByteCount || rowKeys.size > MAX_BATCH_ROW_COUNT;
    if (isFull || rules.isSuspected(operation)) return batch.length > 0 ? batch : [operation];
    batch.push(operation);
  }
  return batch;
}
