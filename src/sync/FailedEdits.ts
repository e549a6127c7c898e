import { getRowKey, isEqualValue, type RowEdit } from '@midpath/core';
import type { AccountState } from './accountSlice';
import { findLoadedRow } from './loadedRows';

/**
 * An edit that storage refused stays queued in memory, while its editor stays open with the same
 * `shownFields`. Without a rebase, the editor's next save would be merged with it as another phone's text.
 */
export class FailedEdits {
  private readonly editsByRow = new Map<string, RowEdit>();

  recordSave(edits: readonly RowEdit[], isSaved: boolean): void {
    for (const edit of edits.filter(({ shownFields }) => shownFields)) {
      const key = getRowKey(edit.collection, edit.id);
      if (isSaved) this.editsByRow.delete(key);
      else this.editsByRow.set(key, edit);
    }
  }

  /** Makes `edit` replace the values that its editor's failed edit has left in the row. */
  rebaseEdit(edit: RowEdit, state: AccountState): RowEdit {
    if (!edit.shownFields) return edit;
    const failedEdit = this.editsByRow.get(getRowKey(edit.collection, edit.id));
    const row = findLoadedRow(state, edit.collection, edit.id);
    if (!failedEdit || !row || !isEqualValue(failedEdit.shownFields, edit.shownFields)) return edit;

    const shownFields = { ...edit.shownFields };
    const initialFields: Record<string, unknown> = {};
    for (const [field, value] of Object.entries(failedEdit.changes)) {
      if (!(field in shownFields) || !isEqualValue(row[field], value)) continue;
      initialFields[field] = shownFields[field];
      shownFields[field] = value;
    }
    // A field that `edit` leaves out has been changed back to its initial value.
    return { ...edit, shownFields, changes: { ...initialFields, ...edit.changes } };
  }
}
