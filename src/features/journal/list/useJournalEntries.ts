import {
  ALL_DATES,
  getRangeEndingOn,
  indexJournalEntry,
  isLiveRow,
  sortJournalEntries,
  type JournalEntry,
} from '@midpath/core';
import { useEffect, useMemo } from 'react';
import { useToday } from '@/hooks';
import { useRangeLoad, useRowsInRange, type Load } from '@/store';

const COLLECTIONS = ['journalEntries'] as const;
const RECENT_DAY_COUNT = 60;
/** Small enough that a batch fits within a frame. */
const INDEX_BATCH_SIZE = 20;

interface JournalEntries extends Load {
  entries: JournalEntry[];
  deletedEntries: JournalEntry[];
}

/** Returns the loaded entries, latest first. Recent months load first, and the rest behind them. */
export function useJournalEntries(): JournalEntries {
  useRangeLoad(COLLECTIONS, getRangeEndingOn(useToday(), RECENT_DAY_COUNT));
  const { rows, ...load } = useRowsInRange(COLLECTIONS, ALL_DATES);
  const lists = useMemo(() => {
    const sortedRows = sortJournalEntries(rows.journalEntries);
    return {
      entries: sortedRows.filter(isLiveRow),
      deletedEntries: sortedRows.filter((row) => !isLiveRow(row)),
    };
  }, [rows]);
  useBackgroundIndexing(lists.entries);
  return { ...load, ...lists };
}

/** Indexes `entries` between frames, so that the first search does not have to. */
function useBackgroundIndexing(entries: readonly JournalEntry[]): void {
  useEffect(() => {
    let timer = setTimeout(() => indexBatch(0));

    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      entries.slice(startIndex, endIndex).forEach(indexJournalEntry);
      if (endIndex < entries.length) timer = setTimeout(() => indexBatch(endIndex));
    }

    return () => clearTimeout(timer);
  }, [entries]);
}
