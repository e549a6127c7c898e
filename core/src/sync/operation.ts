import { ROW_SCHEMAS, type EditableCollection } from '../rows/collections';
import { applyFieldDefaults } from '../rows/defaults';
import type { RowEdit } from '../rows/edits';
import { isEqualValue, type UntypedRow } from '../rows/row';
import { isSupportedRow, UnsupportedRowError } from '../rows/support';

export interface RowWrite {
  collection: EditableCollection;
  /** The whole row as the phone saw it after the edit. */
  row: UntypedRow;
  changedFields: string[];
  /** `updatedAt` of the server version that the edit was based on, or 0 for a new row. */
  baseUpdatedAt: number;
}

/** One entry of the write queue. */
export interface Operation {
  sequence: number;
  /** The edit time on the phone's own clock. */
  deviceTime: number;
  /** The edit time on the server's clock. It is fixed before the first send, so replay is idempotent. */
  updatedAt: number | null;
  writes: RowWrite[];
}

export type StampedOperation = Operation & { updatedAt: number };

interface WriteContext {
  userId: string;
  now: number;
  currentRow: UntypedRow | undefined;
  baseUpdatedAt: number;
}

/**
 * Resolves `edit` against the current row. Throws yup's `ValidationError` for an invalid result, and
 * `UnsupportedRowError` if the current row is from a later release.
 */
export function buildRowWrite(edit: RowEdit, context: WriteContext): RowWrite {
  const { userId, now, currentRow, baseUpdatedAt } = context;
  if (currentRow && !isSupportedRow(edit.collection, currentRow))
    throw new UnsupportedRowError(edit.collection);
  const previousRow: UntypedRow = currentRow ?? {
    createdAt: now,
    ...edit.defaults,
    id: edit.id,
    userId,
    updatedAt: now,
    deletedAt: null,
  };
  const row: UntypedRow = applyFieldDefaults(edit.collection, {
    ...previousRow,
    ...edit.changes,
    updatedAt: now,
    deletedAt: edit.isDeleted ? now : null,
  });
  const editedFields = Object.keys(edit.changes).filter(
    (field) => !currentRow || !isEqualValue(currentRow[field], row[field]),
  );
  const schema = ROW_SCHEMAS[edit.collection];
  if (currentRow)
    editedFields.forEach((field) => schema.validateSyncAt(field, row, { strict: true }));
  else schema.validateSync(row, { strict: true });

  return {
    collection: edit.collection,
    row,
    changedFields: edit.isDeleted === null ? editedFields : [...editedFields, 'deletedAt'],
    baseUpdatedAt,
  };
}

/** Returns the row that the phone displays: the server's version with the queued writes on top. */
export function applyPendingWrites(
  confirmedRow: UntypedRow | undefined,
  writes: readonly RowWrite[],
): UntypedRow | undefined {
  let row = confirmedRow;
  for (const write of writes) {
    const changes = Object.fromEntries(
      write.changedFields.map((field) => [field, write.row[field]]),
    );
    row = { ...(row ?? write.row), ...changes, updatedAt: write.row.updatedAt };
  }
  return row;
}

interface StampContext {
  /** Server time minus device time. */
  clockOffsetMs: number;
  serverNow: number;
  /** `updatedAt` of this phone's previous operation. */
  previousUpdatedAt: number;
}

/**
 * Converts the edit time to the server's clock. The phone's clock may have changed since the edit,
 * so the result is bounded: not in the future, and after every version that the edit was based on.
 */
export function computeUpdatedAt(operation: Operation, context: StampContext): number {
  const correctedTime = Math.min(operation.deviceTime + context.clockOffsetMs, context.serverNow);
  const baseTimes = operation.writes.map((write) => write.baseUpdatedAt);
  const lowerBound = Math.max(context.previousUpdatedAt, ...baseTimes) + 1;
  return Math.max(correctedTime, lowerBound);
}
