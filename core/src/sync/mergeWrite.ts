import { mergeStarterIds } from '../account/starterItems';
import { keepUnseenCheckIns, keepValueUnit, markVoiceEntryMerged } from '../card/merge';
import { mergeRatingRaise } from '../card/mergeRatingRaise';
import type { EditableCollection } from '../rows/collections';
import { applyFieldDefaults } from '../rows/defaults';
import { isEqualValue, isTombstone, type ServerRow, type UntypedRow } from '../rows/row';
import { hasUnseenText, isDeletingUnseenText, mergeTexts } from './mergeTexts';
import type { RowWrite } from './operation';
import { isTextField } from './textFields';

export interface MergeRuleInput extends Pick<RowWrite, 'isConditional' | 'isRaiseOnly'> {
  mergedRow: ServerRow;
  serverRow: ServerRow;
  phoneRow: UntypedRow;
  /** The fields, other than text, that took the phone's value. */
  appliedFields: string[];
  /** The write's edit time. */
  updatedAt: number;
}

/** Each returns the fields to override after the field-by-field merge. */
const MERGE_RULES: Partial<Record<EditableCollection, (input: MergeRuleInput) => object>> = {
  users: mergeStarterIds,
  diaryEntries: markVoiceEntryMerged,
  entryTargets: mergeRatingRaise,
  entrySkills: keepUnseenCheckIns,
  entryActivities: keepValueUnit,
};

/** Fields whose non-null value is the time of the edit that set it. */
const EDIT_TIME_FIELDS = ['deletedAt', 'clearedAt', 'replacedAt'];

interface WriteResult {
  row: ServerRow;
  displacedTexts?: Record<string, string>;
}

function isRestoringWrite({ changedFields, row }: RowWrite): boolean {
  return changedFields.includes('deletedAt') && row.deletedAt === null;
}

/** New text restores its row whenever it was written, since whoever deleted the row never saw it. */
function isAddingText(write: RowWrite): boolean {
  if (write.isConditional || !isRestoringWrite(write)) return false;
  const changes = Object.fromEntries(write.changedFields.map((field) => [field, write.row[field]]));
  return hasUnseenText(write.collection, changes, write.baseValues ?? {});
}

function hasShownValue(serverRow: ServerRow, write: RowWrite, field: string): boolean {
  const serverValue = applyFieldDefaults(write.collection, serverRow)[field] ?? null;
  const shownValue = write.baseValues?.[field] ?? null;
  // The phone knows only an estimate of its own edits' times.
  return EDIT_TIME_FIELDS.includes(field)
    ? (serverValue === null) === (shownValue === null)
    : isEqualValue(serverValue, shownValue);
}

function canDeleteRow(serverRow: ServerRow, write: RowWrite): boolean {
  const { row, baseUpdatedAt } = write;
  if (isDeletingUnseenText(serverRow, write)) return false;
  if (!write.isConditional) return true;
  // A check-in advances no edit time, but it does change `source`.
  return (
    serverRow.source === row.source &&
    Object.values(serverRow.fieldUpdatedAt).every((time) => time <= baseUpdatedAt)
  );
}

function shouldApplyField(
  serverRow: ServerRow,
  write: RowWrite,
  field: string,
  updatedAt: number,
): boolean {
  if (isTextField(write.collection, field) || updatedAt <= (serverRow.fieldUpdatedAt[field] ?? 0))
    return false;
  if (field === 'deletedAt' && write.row.deletedAt !== null) return canDeleteRow(serverRow, write);
  return !write.isConditional || hasShownValue(serverRow, write, field);
}

function applyWrite(serverRow: ServerRow, write: RowWrite, updatedAt: number): WriteResult {
  const { changes, displacedTexts } = mergeTexts(
    serverRow,
    write,
    updatedAt >= serverRow.updatedAt,
  );
  const row: ServerRow = {
    ...serverRow,
    ...changes,
    fieldUpdatedAt: { ...serverRow.fieldUpdatedAt },
  };
  const appliedFields = write.changedFields.filter((field) =>
    shouldApplyField(serverRow, write, field, updatedAt),
  );
  const mergedTextFields = write.changedFields.filter((field) => field in changes);

  for (const field of appliedFields) {
    const value = write.row[field];
    row[field] = EDIT_TIME_FIELDS.includes(field) && value !== null ? updatedAt : value;
  }
  for (const field of [...appliedFields, ...mergedTextFields]) {
    row.updatedAt = Math.max(row.updatedAt, updatedAt);
    // A conditional write or a raise leaves the edit time, so that an earlier edit still applies when it syncs.
    if (!write.isConditional && !write.isRaiseOnly)
      row.fieldUpdatedAt[field] = Math.max(row.fieldUpdatedAt[field] ?? 0, updatedAt);
  }
  if (mergedTextFields.length > 0 && isAddingText(write)) row.deletedAt = null;

  const overrides = MERGE_RULES[write.collection]?.({
    mergedRow: row,
    serverRow,
    phoneRow: write.row,
    appliedFields,
    updatedAt,
    isConditional: write.isConditional,
    isRaiseOnly: write.isRaiseOnly,
  });
  return { row: { ...row, ...overrides }, displacedTexts };
}

function createRow(write: RowWrite, updatedAt: number, tombstone?: ServerRow): WriteResult {
  // The rules never let `updatedAt` fall, and a new `createdAt` tells phones that the row was purged.
  const createdAt = tombstone ? Math.max(updatedAt, tombstone.updatedAt + 1) : updatedAt;
  const row: ServerRow = { ...write.row, createdAt, updatedAt: createdAt, fieldUpdatedAt: {} };
  for (const field of EDIT_TIME_FIELDS.filter((name) => name in row)) row[field] = null;
  // Only the server adds check-ins, so a row recreated after a purge starts without them.
  if (write.collection === 'entrySkills') row.voiceCheckIns = [];
  return applyWrite(row, write, updatedAt);
}

/** Applies one write, made at `updatedAt`, to the server's version of its row. */
export function mergeWrite(
  serverRow: ServerRow | undefined,
  write: RowWrite,
  updatedAt: number,
): WriteResult {
  if (!serverRow) return createRow(write, updatedAt);
  if (!isTombstone(serverRow)) return applyWrite(serverRow, write, updatedAt);
  const isRecreated =
    isAddingText(write) || (isRestoringWrite(write) && updatedAt > serverRow.updatedAt);
  return isRecreated ? createRow(write, updatedAt, serverRow) : { row: serverRow };
}
