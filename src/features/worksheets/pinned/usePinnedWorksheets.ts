import {
  isLiveRow,
  sortJournalEntries,
  type DateRange,
  type JournalEntry,
  type Row,
} from '@midpath/core';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/services';
import { selectRow, useAppSelector, useOptionalAccount, useRows } from '@/store';
import { areRowsLoaded } from '@/sync';

const COLLECTIONS = ['journalEntries'] as const;

function getEntryRange({ entryDate }: Row<'pinnedWorksheets'>): DateRange {
  return { startDate: entryDate, endDate: entryDate };
}

/** Returns the entries pinned to Crisis, or undefined until they are read. It loads only their months. */
export function usePinnedWorksheets(): JournalEntry[] | undefined {
  const account = useOptionalAccount();
  const { crashReporter } = useServices();
  const pins = useRows('pinnedWorksheets');

  useEffect(() => {
    for (const pin of pins)
      account?.loadRowsInRange(COLLECTIONS, getEntryRange(pin)).catch(crashReporter.reportError);
  }, [account, crashReporter, pins]);

  return useAppSelector((state) => {
    const isLoaded =
      state.account.loadStatus === 'ready' &&
      pins.every((pin) => areRowsLoaded(state.account, COLLECTIONS, getEntryRange(pin)));
    if (!isLoaded) return undefined;
    const entries = pins.flatMap(({ id }) => selectRow(state, 'journalEntries', id) ?? []);
    return sortJournalEntries(entries.filter(isLiveRow));
  }, shallowEqual);
}
