import { listExcessStarterKeys } from '../account/starterItems';
import { reconcileCardRow } from '../card/merge';
import { getRowKey, isCardCollection, type EditableCollection } from '../rows/collections';
import { buildTombstone, isEqualValue, isTombstone, type ServerRow } from '../rows/row';
import { getTextEditId } from './mergeTexts';
import { mergeWrite } from './mergeWrite';
import type { RowWrite, StampedOperation } from './operation';

export interface MergedRow {
  collection: EditableCollection;
  row: ServerRow;
  /** False when the server already has this content, so the commit skips the row. */
  isChanged: boolean;
}

function buildUnmergedTextRow(
  write: RowWrite,
  field: string,
  text: string,
  updatedAt: number,
): ServerRow {
  return {
    id: `${getTextEditId(write)}-${field}`,
    userId: write.row.userId,
    createdAt: updatedAt,
    updatedAt,
    deletedAt: null,
    fieldUpdatedAt: {},
    source: write.collection,
    sourceDate: write.row.date ?? null,
    text,
    isHtml: field === 'body',
  };
}

/**
 * Applies queued operations to the server's rows, which are keyed by `getRowKey`. Where two edits
 * set the same field, the later `updatedAt` wins, except that two versions of a text both survive.
 */
export function mergeOperations(
  operations: readonly StampedOperation[],
  serverRows: ReadonlyMap<string, ServerRow>,
): MergedRow[] {
  const results = new Map<string, { collection: EditableCollection; row: ServerRow }>();
  // Starter items whose allowance another phone has used. The rules would refuse them, so each becomes a
  // tombstone, which is not written and removes the item from this phone.
  const excessKeys: string[] = [];
  for (const { writes, updatedAt } of operations) {
    for (const write of writes) {
      const key = getRowKey(write.collection, write.row.id);
      if (excessKeys.includes(key) && !serverRows.has(key)) {
        results.set(key, { collection: write.collection, row: buildTombstone(write.row) });
        continue;
      }
      const { row, displacedTexts = {} } = mergeWrite(
        results.get(key)?.row ?? serverRows.get(key),
        write,
        updatedAt,
      );
      results.set(key, { collection: write.collection, row });
      if (write.collection === 'users') excessKeys.push(...listExcessStarterKeys(write.row, row));
      for (const [field, text] of Object.entries(displacedTexts)) {
        const textRow = buildUnmergedTextRow(write, field, text, updatedAt);
        results.set(getRowKey('unmergedTexts', textRow.id), {
          collection: 'unmergedTexts',
          row: textRow,
        });
      }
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
