import type { JournalEntry } from '@midpath/core';
import { useAppNavigation } from '@/hooks';

/** Returns a function that opens an entry, a worksheet or a chain. */
export function useOpenJournalEntry(): (entry: Pick<JournalEntry, 'id' | 'date'>) => void {
  const navigation = useAppNavigation();
  return ({ id, date }) => navigation.navigate('JournalEditor', { entryId: id, date });
}
