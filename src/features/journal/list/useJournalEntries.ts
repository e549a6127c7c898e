import {
  addDays,
  getEntryCategory,
  getMonthRange,
  isLiveRow,
  sortJournalEntries,
  type DateRange,
  type EntryCategory,
  type JournalEntry,
} from '@midpath/core';
import { useMemo, useState } from 'react';
import { useToday } from '@/hooks';
import { useStagedRows, type Load } from '@/store';

export const JOURNAL_COLLECTIONS = ['journalEntries'] as const;

/** How far back each load reaches. Launch has read the first, and the load after these reads the rest. */
const STAGE_DAY_COUNTS = [6, 180];
/** About a screen of entries. */
const PAGE_SIZE = 6;

export type JournalFilter = EntryCategory | 'all';

interface JournalEntries extends Load {
  /** The loaded entries that pass the filter, latest first. */
  entries: JournalEntry[];
  /** The number of entries of every category, or null while earlier months are not loaded. */
  totalCount: number | null;
  /** Also true for a journal of more than a page, whose earlier months are not loaded to find out. */
  mayHaveDeletedEntries: boolean;
  loadMore: () => void;
}

function getStageRange(today: string, dayCount: number): DateRange {
  // Travel can leave an entry dated tomorrow.
  return {
    startDate: getMonthRange(addDays(today, -dayCount)).startDate,
    endDate: addDays(today, 1),
  };
}

function listShownEntries(entries: JournalEntry[], filter: JournalFilter): JournalEntry[] {
  return entries.filter(
    (entry) => isLiveRow(entry) && (filter === 'all' || getEntryCategory(entry) === filter),
  );
}

/** Loads earlier months only until the list has a page to show, so its cost does not grow with the journal. */
export function useJournalEntries(filter: JournalFilter): JournalEntries {
  const today = useToday();
  const [minEntryCount, setMinEntryCount] = useState(PAGE_SIZE);
  const { rows, isComplete, ...load } = useStagedRows(
    JOURNAL_COLLECTIONS,
    STAGE_DAY_COUNTS.map((dayCount) => getStageRange(today, dayCount)),
    ({ journalEntries }) => listShownEntries(journalEntries, filter).length < minEntryCount,
  );
  const entries = useMemo(
    () => sortJournalEntries(listShownEntries(rows.journalEntries, filter)),
    [filter, rows],
  );
  const liveCount = rows.journalEntries.filter(isLiveRow).length;

  return {
    ...load,
    entries,
    totalCount: isComplete ? liveCount : null,
    mayHaveDeletedEntries: liveCount < rows.journalEntries.length || liveCount >= PAGE_SIZE,
    loadMore: () => setMinEntryCount(entries.length + PAGE_SIZE),
  };
}
