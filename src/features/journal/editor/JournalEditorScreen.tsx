import { useState, type ReactElement } from 'react';
import { EntryLoader, WorksheetResult } from '@/features/worksheets';
import type { ScreenProps } from '@/hooks';
import { selectRow, useAppSelector } from '@/store';
import { useEntryDraft } from '../drafts';
import { EntryEditor } from './EntryEditor';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactElement {
  const { entryId, date } = route.params;
  const storedDraft = useEntryDraft(entryId);
  // Release 1.0 edits a worksheet's body as text, and can have left a draft of that.
  const [hasTextDraft] = useState(storedDraft.value !== undefined);
  const worksheetId = useAppSelector(
    (state) => selectRow(state, 'journalEntries', entryId)?.worksheetId,
  );

  if (worksheetId && !hasTextDraft) return <WorksheetResult entryId={entryId} date={date} />;
  return (
    <EntryLoader date={date} draftLoad={storedDraft}>
      <EntryEditor key={entryId} entryId={entryId} date={date} storedDraft={storedDraft} />
    </EntryLoader>
  );
}
