import {
  addDays,
  ALL_DATES,
  getEntryCategory,
  getMonthRange,
  isLiveRow,
  sortJournalEntries,
  type DateRange,
  type EntryCategory,
  type JournalEntry,
} from '@midpath/core';
import { useEffect, useMemo, useState } from 'react';
import { useToday } from '@/hooks';
import { useRowsInRange, type Load } from '@/store';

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

function getStageRange(today: string, stageIndex: number): DateRange {
  const dayCount = STAGE_DAY_COUNTS[stageIndex];
  if (dayCount === undefined) return ALL_DATES;
  // Travel can leave an entry dated tomorrow.
  return {
    startDate: getMonthRange(addDays(today, -dayCount)).startDate,
    endDate: addDays(today, 1),
  };
}

/** Loads earlier months only until the list has a page to show, so its cost does not grow with the journal. */
export function useJournalEntries(filter: JournalFilter): JournalEntries {
  const [stageIndex, setStageIndex] = useState(0);
  const [minEntryCount, setMinEntryCount] = useState(PAGE_SIZE);
  const { rows, ...load } = useRowsInRange(
    JOURNAL_COLLECTIONS,
    getStageRange(useToday(), stageIndex),
  );
  const liveEntries = useMemo(
    () => sortJournalEntries(rows.journalEntries.filter(isLiveRow)),
    [rows],
  );
  const entries = useMemo(
    () => liveEntries.filter((entry) => filter === 'all' || getEntryCategory(entry) === filter),
    [filter, liveEntries],
  );

  const isLastStage = stageIndex === STAGE_DAY_COUNTS.length;
  const isStageLoaded = load.status === 'ready' || load.status === 'restoring';
  const needsNextStage = isStageLoaded && !isLastStage && entries.length < minEntryCount;
  useEffect(() => {
    if (needsNextStage) setStageIndex(stageIndex + 1);
  }, [needsNextStage, stageIndex]);

  return {
    ...load,
    status: needsNextStage ? 'loading' : load.status,
    entries,
    totalCount: isLastStage && load.status === 'ready' ? liveEntries.length : null,
    mayHaveDeletedEntries:
      liveEntries.length < rows.journalEntries.length || liveEntries.length >= PAGE_SIZE,
    loadMore: () => setMinEntryCount(entries.length + PAGE_SIZE),
  };
}
