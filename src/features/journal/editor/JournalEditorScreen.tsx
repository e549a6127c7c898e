import type { ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import type { ScreenProps } from '@/hooks';
import { combineLoads, useRangeLoad } from '@/store';
import { useJournalDraft, type EntryDraft } from '../drafts';
import { EntryEditor } from './EntryEditor';

const COLLECTIONS = ['journalEntries'] as const;

/** Loads the entry and its draft, which the editor then reads once. */
export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactElement {
  const { entryId, date } = route.params;
  const rowLoad = useRangeLoad(COLLECTIONS, { startDate: date, endDate: date });
  const storedDraft = useJournalDraft<EntryDraft>(`entries/${entryId}`);
  const load = combineLoads(rowLoad, storedDraft);

  if (load.status === 'loading' || load.status === 'failed') {
    return (
      <StackScreen>
        <LoadState load={load} skeletonHeights={[420]} />
      </StackScreen>
    );
  }
  return <EntryEditor key={entryId} entryId={entryId} date={date} storedDraft={storedDraft} />;
}
