import { mergeStarterIds } from '../account/starterItems';
import { keepUnseenVoiceRating, markVoiceEntryMerged, reconcileCardRow } from '../card/merge';
import { getRowKey, isCardCollection, type EditableCollection } from '../rows/collections';
import { isEqualValue, isTombstone, type ServerRow, type UntypedRow } from '../rows/row';
import type { RowWrite, StampedOperation } from './operation';

export interface MergedRow {
  collection: EditableCollection;
  row: ServerRow;
  /** False when the server already has this content, so the commit skips the row. */
  isChanged: boolean;
}

/** Returns the fields to override after the field-by-field merge. */
type MergeRule = (rows: {
  mergedRow: ServerRow;
  serverRow: ServerRow;
  phoneRow: UntypedRow;
}) => object;

const MERGE_RULES: Partial<Record<EditableCollection, MergeRule>> = {
  users: mergeStarterIds,
  diaryEntries: markVoiceEntryMerged,
  entrySkills: keepUnseenVoiceRating,
};

/** Fields whose non-null value is the time of the edit that set it. */
const EDIT_TIME_FIELDS = ['deletedAt', 'clearedAt'];

function applyNewerFields(serverRow: ServerRow, write: RowWrite, updatedAt: number): ServerRow {
  const row: ServerRow = { ...serverRow, fieldUpdatedAt: { ...serverRow.fieldUpdatedAt } };
  for (const field of write.changedFields) {
    if (updatedAt > (serverRow.fieldUpdatedAt[field] ?? 0)) {
      const value = write.row[field];
      row[field] = EDIT_TIME_FIELDS.includes(field) && value !== null ? updatedAt : value;
      row.fieldUpdatedAt[field] = updatedAt;
      row.updatedAt = Math.max(row.updatedAt, updatedAt);
    }
  }
  return row;
}

function createServerRow(write: RowWrite, updatedAt: number): ServerRow {
  const row: ServerRow = { ...write.row, createdAt: updatedAt, updatedAt, fieldUpdatedAt: {} };
  // Only the server adds check-ins, so a row recreated after a purge starts without them.
  if (write.collection === 'entrySkills') row.voiceCheckIns = [];
  // The purge has already discarded what an earlier clearedAt would.
  if (write.collection === 'diaryEntries') row.clearedAt = null;
  return applyNewerFields(row, write, updatedAt);
}

function mergeWrite(
  serverRow: ServerRow | undefined,
  write: RowWrite,
  updatedAt: number,
): ServerRow {
  if (!serverRow) return createServerRow(write, updatedAt);
  if (isTombstone(serverRow)) {
    const restoresRow = write.changedFields.includes('deletedAt') && write.row.deletedAt === null;
    return restoresRow && updatedAt > serverRow.updatedAt
      ? createServerRow(write, updatedAt)
      : serverRow;
  }
  const mergedRow = applyNewerFields(serverRow, write, updatedAt);
  const overrides = MERGE_RULES[write.collection]?.({ mergedRow, serverRow, phoneRow: write.row });
  return { ...mergedRow, ...overrides };
}

/**
 * Applies queued operations to the server's rows, which are keyed by `getRowKey`. Where two edits
 * set the same field, the later `updatedAt` wins; edits to different fields both survive.
 */
export function mergeOperations(
  operations: readonly StampedOperation[],
  serverRows: ReadonlyMap<string, ServerRow>,
): MergedRow[] {
  const results = new Map<string, { collection: EditableCollection; row: ServerRow }>();
  for (const { writes, updatedAt } of operations) {
    for (const write of writes) {
      const key = getRowKey(write.collection, write.row.id);
      const row = mergeWrite(results.get(key)?.row ?? serverRows.get(key), write, updatedAt);
      results.set(key, { collection: write.collection, row });
    }
  }

  return Array.from(results, ([key, { collection, row: mergedRow }]) => {
    // Every card operation also writes its diary entry, so the entry is among the results.
    const entry = results.get(getRowKey('diaryEntries', String(mergedRow.date)))?.row;
    const row =
      entry && isCardCollection(collection)
        ? reconcileCardRow(collection, mergedRow, entry)
        : mergedRow;
    // Only the server writes tombstones.
    return {
      collection,
      row,
      isChanged: !isTombstone(row) && !isEqualValue(row, serverRows.get(key)),
    };
  });
}
