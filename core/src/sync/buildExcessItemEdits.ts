import { listExcessStarterKeys } from '../account/starterItems';
import { getRowKey } from '../rows/collections';
import { buildCreateEdit, type RowEdit } from '../rows/edits';
import { isTombstone } from '../rows/row';
import type { MergedRow } from './merge';
import type { Operation } from './operation';

/** Records the label of each starter item that the merge of `operations` had no room for, so that a banner can name it. */
export function buildExcessItemEdits(
  operations: readonly Operation[],
  mergedRows: readonly MergedRow[],
): RowEdit[] {
  const mergedUser = mergedRows.find(({ collection }) => collection === 'users')?.row;
  if (!mergedUser) return [];
  const writes = operations.flatMap((operation) => operation.writes);
  const excessKeys = writes
    .filter(({ collection }) => collection === 'users')
    .flatMap(({ row }) => listExcessStarterKeys(row, mergedUser));
  const labelsByKey = new Map(
    writes.map(({ collection, row }) => [getRowKey(collection, row.id), row.label]),
  );
  return mergedRows.flatMap(({ collection, row }) => {
    const key = getRowKey(collection, row.id);
    if (!isTombstone(row) || !excessKeys.includes(key)) return [];
    return buildCreateEdit('unmergedTexts', `${collection}-${row.id}`, {
      source: collection,
      sourceDate: null,
      text: String(labelsByKey.get(key)),
      isHtml: false,
    });
  });
}
