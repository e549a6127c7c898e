import {
  createWorksheetDraft,
  pickAnswerFields,
  type JournalEntry,
  type WorksheetDraft,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import type { AppRoutes, ScreenProps } from '@/hooks';
import { useRow, type Draft } from '@/store';
import { getWorksheet } from '@content/worksheets';
import { useWorksheetDraft } from '../drafts';
import { EntryLoader } from '../EntryLoader';
import { readResult } from '../result/readResult';
import { UpdateRequiredScreen } from '../UpdateRequiredScreen';
import { WorksheetForm } from './WorksheetForm';

function createEditDraft(entry: JournalEntry): WorksheetDraft | undefined {
  const result = readResult(entry);
  return (
    result &&
    createWorksheetDraft(result.worksheet, {
      entryId: entry.id,
      isNewEntry: false,
      date: entry.date,
      title: entry.title,
      subject: entry.targetId === null ? undefined : { id: entry.targetId, label: entry.title },
      answers: result.answers,
      initialAnswers: result.answers,
      shownFields: pickAnswerFields(entry),
    })
  );
}

/** Reopens a finished worksheet in its form. */
export function WorksheetEditorScreen({ route }: ScreenProps<'WorksheetEditor'>): ReactElement {
  const storedDraft = useWorksheetDraft('worksheetEdits', route.params.entryId);
  return (
    <EntryLoader date={route.params.date} draftLoad={storedDraft}>
      <EntryForm {...route.params} storedDraft={storedDraft} />
    </EntryLoader>
  );
}

function EntryForm({
  entryId,
  stepId,
  storedDraft,
}: AppRoutes['WorksheetEditor'] & { storedDraft: Draft<WorksheetDraft> }): ReactElement {
  const entry = useRow('journalEntries', entryId);
  const [draft] = useState(() => storedDraft.value ?? (entry && createEditDraft(entry)));
  if (!draft) return <UpdateRequiredScreen />;
  return (
    <WorksheetForm
      worksheet={getWorksheet(draft.worksheetId)}
      initialDraft={{ ...draft, stepId: stepId ?? draft.stepId }}
      storedDraft={storedDraft}
    />
  );
}
