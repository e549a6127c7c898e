import type { EditableCollection } from '../rows/collections';
import { applyFieldDefaults } from '../rows/defaults';
import type { RowEdit } from '../rows/edits';
import { isEqualValue, type UntypedRow } from '../rows/row';
import { ROW_SCHEMAS } from '../rows/rowSchemas';
import { isSupportedRow, UnsupportedRowError } from '../rows/support';
import { findInvalidField } from '../rows/validation';
import { isDeletingUnseenText, mergeTexts } from './mergeTexts';
import { isTextField } from './textFields';

export interface RowWrite {
  collection: EditableCollection;
  /** The whole row as the phone saw it after the edit. */
  row: UntypedRow;
  changedFields: string[];
  /** `updatedAt` of the server version that the edit was based on, or 0 for a new row. */
  baseUpdatedAt: number;
  /** What the user saw in each changed text field and, for a conditional write, in every changed field. */
  baseValues?: Record<string, unknown>;
  /** Identifies a write that changes text. Read it with `getTextEditId`. */
  textEditId?: string;
  /** See `RowEdit`. */
  isConditional?: boolean;
  isRaiseOnly?: boolean;
}

/** One entry of the write queue. */
export interface Operation {
  sequence: number;
  /** The edit time on the phone's own clock. */
  deviceTime: number;
  /** The edit time on the server's clock. It is fixed before the first send, so replay is idempotent. */
  updatedAt: number | null;
  writes: RowWrite[];
  /** Sent after the other operations, unless one of those depends on it. */
  isBulk?: boolean;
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
  const shownRow: Record<string, unknown> = { ...currentRow, ...edit.shownFields };
  const editedFields = Object.keys(edit.changes).filter(
    (field) => !currentRow || !isEqualValue(currentRow[field], row[field]),
  );
  const invalidField = findInvalidField(edit.collection, row, currentRow && editedFields);
  if (invalidField)
    ROW_SCHEMAS[edit.collection].validateSyncAt(invalidField, row, { strict: true });

  const write: RowWrite = {
    collection: edit.collection,
    row,
    changedFields: edit.isDeleted === null ? editedFields : [...editedFields, 'deletedAt'],
    baseUpdatedAt,
  };
  const textFields = editedFields.filter((field) => isTextField(edit.collection, field));
  const baseFields = edit.isConditional && currentRow ? write.changedFields : textFields;
  if (baseFields.length > 0)
    write.baseValues = Object.fromEntries(
      baseFields.map((field) => [field, shownRow[field] ?? null]),
    );
  if (textFields.length > 0) write.textEditId = createShortId();
  if (edit.isConditional) write.isConditional = true;
  if (edit.isRaiseOnly) write.isRaiseOnly = true;
  return write;
}

/** Returns 8 random characters. They tell apart the writes to one row, and are no secret. */
export function createShortId(): string {
  return Math.random().toString(36).slice(2, 10);
}

function applyPendingWrite(row: UntypedRow, write: RowWrite): void {
  const hasTextChange = write.changedFields.some((field) => isTextField(write.collection, field));
  if (hasTextChange) Object.assign(row, mergeTexts(row, write, true).changes);
  for (const field of write.changedFields) {
    if (hasTextChange && isTextField(write.collection, field)) continue;
    if (field !== 'deletedAt' || !isDeletingUnseenText(row, write)) row[field] = write.row[field];
  }
  row.updatedAt = write.row.updatedAt;
}

/** Returns the row that the phone displays: the server's version with the queued writes on top. */
export function applyPendingWrites(
  confirmedRow: UntypedRow | undefined,
  writes: readonly RowWrite[],
): UntypedRow | undefined {
  // A write's row already has its own changes.
  const baseRow = confirmedRow ?? writes[0]?.row;
  const laterWrites = confirmedRow ? writes : writes.slice(1);
  if (!baseRow) return undefined;

  const row = laterWrites.length > 0 ? { ...baseRow } : baseRow;
  for (const write of laterWrites) applyPendingWrite(row, write);
  if (row.textEditIds === undefined) return row;
  const { textEditIds, ...displayedRow } = row;
  return displayedRow;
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
