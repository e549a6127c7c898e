import { reach, type Schema } from 'yup';
import type { EditableCollection } from '../rows/collections';
import { isEqualValue, type FieldVersions, type UntypedRow } from '../rows/row';
import { ROW_SCHEMAS } from '../rows/rowSchemas';
import type { RowWrite } from './operation';
import { TEXT_FIELDS } from './textFields';

/** A replay older than this many text edits of its row can repeat text. It never loses any. */
const MAX_TEXT_EDIT_ID_COUNT = 32;

interface TextMerge {
  /** The fields to set on the row. It is empty if the write changes no text, or is a replay. */
  changes: Record<string, unknown>;
  /** The row's versions that did not fit beside the write's, by field. */
  displacedTexts: Record<string, string>;
}

/** A write from storage format 1 has no id, so its time identifies it. */
export function getTextEditId({ textEditId, row }: RowWrite): string {
  return textEditId ?? String(row.updatedAt);
}

function getBaseText(
  row: UntypedRow & Partial<FieldVersions>,
  write: RowWrite,
  field: string,
): unknown {
  if (write.baseValues && field in write.baseValues) return write.baseValues[field];
  // A write from storage format 1 has only the time of its base.
  return (row.fieldUpdatedAt?.[field] ?? 0) > write.baseUpdatedAt ? null : row[field];
}

function isValidField(collection: EditableCollection, field: string, value: unknown): boolean {
  return (reach(ROW_SCHEMAS[collection], field) as Schema).isValidSync(value, { strict: true });
}

/** Merges the text fields of `write` into `row`. The row records the write's id, so a replay changes nothing. */
export function mergeTexts(row: UntypedRow, write: RowWrite, isWriteLater: boolean): TextMerge {
  const { collection } = write;
  const textEditId = getTextEditId(write);
  const result: TextMerge = { changes: {}, displacedTexts: {} };
  const changedTexts = Object.entries(TEXT_FIELDS[collection] ?? {}).filter(([field]) =>
    write.changedFields.includes(field),
  );
  const appliedIds = (row.textEditIds as string | undefined)?.split(' ') ?? [];
  if (changedTexts.length === 0 || appliedIds.includes(textEditId)) return result;

  let hasMergedText = false;
  for (const [field, format] of changedTexts) {
    const base = getBaseText(row, write, field);
    const [storedText, writtenText] = [row[field], write.row[field]];
    result.changes[field] = writtenText;
    if (isEqualValue(storedText || null, base || null) || isEqualValue(storedText, writtenText))
      continue;

    const [earlier, later] = isWriteLater ? [storedText, writtenText] : [writtenText, storedText];
    const mergedText = format.mergeVersions({ base, earlier, later });
    if (isValidField(collection, field, mergedText)) {
      const isNull = mergedText === '' && isValidField(collection, field, null);
      result.changes[field] = isNull ? null : mergedText;
      hasMergedText ||= Boolean(storedText && writtenText);
    } else if (format.listParts(storedText).length > 0) {
      result.displacedTexts[field] = [storedText].flat().join('\n');
    }
  }
  if ('hasMergedText' in ROW_SCHEMAS[collection].fields)
    result.changes.hasMergedText = hasMergedText;
  result.changes.textEditIds = [...appliedIds, textEditId].slice(-MAX_TEXT_EDIT_ID_COUNT).join(' ');
  return result;
}

/** True if a text field of `row` has a line, block or item that is absent from `seenFields`. */
export function hasUnseenText(
  collection: EditableCollection,
  row: Record<string, unknown>,
  seenFields: Record<string, unknown>,
): boolean {
  return Object.entries(TEXT_FIELDS[collection] ?? {}).some(([field, format]) => {
    const seenParts = new Set(format.listParts(seenFields[field]));
    return format.listParts(row[field]).some((part) => part !== '' && !seenParts.has(part));
  });
}

/** True if `write` deletes `row` without having seen all of its text. Such a deletion has no effect. */
export function isDeletingUnseenText(row: UntypedRow, write: RowWrite): boolean {
  return (
    write.row.deletedAt !== null &&
    hasUnseenText(write.collection, row, { ...write.row, ...write.baseValues })
  );
}
