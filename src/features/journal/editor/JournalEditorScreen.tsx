import type { ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { ErrorState, Skeleton } from '@/components/ui';
import type { ScreenProps } from '@/hooks';
import { useRangeLoad } from '@/store';
import { useDraftStore, type EntryDraft } from '../drafts';
import { EntryEditor } from './EntryEditor';

const COLLECTIONS = ['journalEntries'] as const;

/** Loads the entry and its draft, which the editor then reads once. */
export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactElement {
  const { entryId, date } = route.params;
  const rowLoad = useRangeLoad(COLLECTIONS, { startDate: date, endDate: date });
  const draftStore = useDraftStore<EntryDraft>(`entries/${entryId}`);
  const unfinishedLoad = [rowLoad, draftStore].find(
    ({ status }) => status === 'loading' || status === 'failed',
  );

  if (unfinishedLoad) {
    return (
      <StackScreen>
        {unfinishedLoad.status === 'failed' ? (
          <ErrorState onRetry={unfinishedLoad.retry} />
        ) : (
          <Skeleton cardHeights={[420]} />
        )}
      </StackScreen>
    );
  }
  return <EntryEditor key={entryId} entryId={entryId} date={date} draftStore={draftStore} />;
}
