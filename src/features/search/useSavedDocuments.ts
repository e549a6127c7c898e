import { addDays, ALL_DATES, listSavedDocuments, type SavedDocument } from '@midpath/core';
import { useMemo } from 'react';
import { useRefresh, useToday } from '@/hooks';
import { useStagedRows, type Load } from '@/store';

export const SEARCHED_COLLECTIONS = ['journalEntries', 'diaryEntries'] as const;

/** How far back each load reaches. One load of ten years would hold up typing. */
const LOAD_DAY_COUNTS = [180, 730, 1460, 2190, 2920];

/** Returns the journal entries and card notes. The recent ones load at once, and the rest when `hasQuery`. */
export function useSavedDocuments(hasQuery: boolean): Load & { documents: SavedDocument[] } {
  const today = useToday();
  const { rows, status, retry } = useStagedRows(
    SEARCHED_COLLECTIONS,
    LOAD_DAY_COUNTS.map((dayCount) => ({ ...ALL_DATES, startDate: addDays(today, -dayCount) })),
    () => hasQuery,
  );
  useRefresh(SEARCHED_COLLECTIONS);
  return { documents: useMemo(() => listSavedDocuments(rows), [rows]), status, retry };
}
