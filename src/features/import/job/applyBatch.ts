import { buildImportEdits, buildUndoEdits, isEqualValue, type ImportItem } from '@midpath/core';
import type { Account, AccountState } from '@/sync';
import { createAccountReader } from './accountContext';

function applyDraft(
  { drafts }: Account,
  item: ImportItem,
  isUndo: boolean,
): Promise<boolean> | true {
  if (item.type !== 'draft') return true;
  const [expectedValue, nextValue] = isUndo ? [item.value, undefined] : [undefined, item.value];
  return isEqualValue(drafts.getDraft(item.key), expectedValue)
    ? drafts.setDraft(item.key, nextValue)
    : true;
}

/** Imports or undoes `items`. A second call changes nothing. Resolves with false if storage failed. */
export async function applyBatch(
  account: Account,
  state: AccountState,
  items: readonly ImportItem[],
  direction: 'import' | 'undo',
): Promise<boolean> {
  const isUndo = direction === 'undo';
  const reader = createAccountReader(account, state);
  const editGroups = items
    .map((item) => (isUndo ? buildUndoEdits(item, reader) : buildImportEdits(item, reader)))
    .filter((edits) => edits.length > 0);
  const results = await Promise.all([
    // After a storage failure the edits are already in memory, and only need to be stored.
    editGroups.length > 0 ? account.saveBulkEdits(editGroups) : account.retrySave(),
    ...items.map((item) => applyDraft(account, item, isUndo)),
  ]);
  return results.every(Boolean);
}
