import { findChainEntry, type ChainReference } from '@midpath/core';
import { useAppNavigation } from '@/hooks';
import { useServices } from '@/services';
import { selectRowsInRange, useAccount, useAppStore } from '@/store';

const COLLECTIONS = ['journalEntries'] as const;

/** Returns a function that opens the chain for a target and day: the finished one, its draft or a new one. */
export function useOpenChainAnalysis(): (reference: ChainReference) => void {
  const navigation = useAppNavigation();
  const account = useAccount();
  const store = useAppStore();
  const { crashReporter } = useServices();

  async function openChain({ date, target: { id, label } }: ChainReference): Promise<void> {
    const reference = { date, target: { id, label } };
    const range = { startDate: date, endDate: date };
    // After a failed read, the chain's screen reads again and offers Retry.
    await account.loadRowsInRange(COLLECTIONS, range).catch(crashReporter.reportError);
    const { journalEntries } = selectRowsInRange(store.getState(), COLLECTIONS, range);
    const entry = findChainEntry(journalEntries, reference);
    if (entry) navigation.navigate('JournalEditor', { entryId: entry.id, date });
    else navigation.navigate('ChainAnalysis', reference);
  }

  return (reference) => void openChain(reference);
}
