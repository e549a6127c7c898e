import { addDays, ALL_DATES, listSavedDocuments, type SavedDocument } from '@midpath/core';
import { useEffect, useMemo, useState } from 'react';
import { useRefresh, useToday } from '@/hooks';
import { useRowsInRange, type Load } from '@/store';

export const SEARCHED_COLLECTIONS = ['journalEntries', 'diaryEntries'] as const;

/** How far back each load reaches. One load of ten years would hold up typing. */
const LOAD_DAY_COUNTS = [180, 730, 1460, 2190, 2920];

/** Returns every journal entry and card note. The recent ones load first. */
export function useSavedDocuments(): Load & { documents: SavedDocument[] } {
  const today = useToday();
  const [loadIndex, setLoadIndex] = useState(0);
  const dayCount = LOAD_DAY_COUNTS[loadIndex];
  const range = dayCount ? { ...ALL_DATES, startDate: addDays(today, -dayCount) } : ALL_DATES;
  const { rows, status, retry } = useRowsInRange(SEARCHED_COLLECTIONS, range);
  const hasNextLoad = dayCount !== undefined && (status === 'ready' || status === 'restoring');
  useRefresh(SEARCHED_COLLECTIONS);

  useEffect(() => {
    if (hasNextLoad) setLoadIndex(loadIndex + 1);
  }, [hasNextLoad, loadIndex]);

  const documents = useMemo(() => listSavedDocuments(rows), [rows]);
  return { documents, status: hasNextLoad ? 'loading' : status, retry };
}
