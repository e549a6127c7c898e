import {
  buildRestoreEdit,
  CARD_COLLECTIONS,
  isLiveRow,
  type MergedRow,
  type Operation,
  type RowEdit,
} from '@midpath/core';
import type { AccountStore } from './accountSlice';
import { listRowsInRange } from './loadedRows';
import type { LocalDatabase } from './LocalDatabase';

/** Returns the dates of the cards that the server had purged, and that `batch` has created again. */
function listRecreatedCardDates(
  batch: readonly Operation[],
  mergedRows: readonly MergedRow[],
): string[] {
  const knownEntries = batch
    .flatMap(({ writes }) => writes)
    .filter(
      (write) =>
        write.collection === 'diaryEntries' &&
        write.baseUpdatedAt > 0 &&
        write.changedFields.length > 0,
    );
  return mergedRows
    .filter(({ collection, row }) => collection === 'diaryEntries' && isLiveRow(row))
    .filter(({ row }) =>
      knownEntries.some(
        (write) => write.row.id === row.id && write.row.createdAt !== row.createdAt,
      ),
    )
    .map(({ row }) => row.id);
}

/** An edit recreates only its own rows of a purged card. Returns one group of edits per card, for the rest. */
export async function buildPurgedCardEdits(
  database: LocalDatabase,
  store: AccountStore,
  commit: { batch: readonly Operation[]; mergedRows: readonly MergedRow[] },
): Promise<RowEdit[][]> {
  const editGroups: RowEdit[][] = [];
  for (const date of listRecreatedCardDates(commit.batch, commit.mergedRows)) {
    const range = { startDate: date, endDate: date };
    await database.loadRowsInRange(CARD_COLLECTIONS, range);
    const edits = CARD_COLLECTIONS.flatMap((collection) =>
      listRowsInRange(store.getState(), collection, range).map((row) =>
        buildRestoreEdit(collection, row),
      ),
    );
    // The entry is included unchanged, so that its answers follow it if it has been deleted again.
    editGroups.push(
      edits.map((edit) =>
        edit.collection === 'diaryEntries' ? { ...edit, isDeleted: null } : edit,
      ),
    );
  }
  return editGroups;
}
