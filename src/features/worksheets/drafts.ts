import {
  CHAIN_WORKSHEET_ID,
  migrateChainDraft,
  WRITING_DRAFT_SCOPES,
  type TextChainDraft,
  type WorksheetDraft,
} from '@midpath/core';
import { useAppNavigation } from '@/hooks';
import { useDraft, type Draft } from '@/store';
import { getWorksheet } from '@content/worksheets';

export type StoredWorksheetDraft = WorksheetDraft | TextChainDraft;

export function readWorksheetDraft(draft: StoredWorksheetDraft): WorksheetDraft {
  return draft.kind === 'worksheet'
    ? draft
    : migrateChainDraft(getWorksheet(CHAIN_WORKSHEET_ID), draft);
}

/** Observes a draft in the journal's scope, where the Journal tab lists it. */
export function useWorksheetDraft(
  group: 'worksheets' | 'chainAnalyses' | 'worksheetEdits',
  ...ids: (string | undefined)[]
): Draft<WorksheetDraft> {
  const draft = useDraft<StoredWorksheetDraft>(
    [WRITING_DRAFT_SCOPES.journal, group, ...ids].filter(Boolean).join('/'),
  );
  return { ...draft, value: draft.value && readWorksheetDraft(draft.value) };
}

export function useOpenWorksheetDraft(): (draft: WorksheetDraft) => void {
  const navigation = useAppNavigation();
  return ({ isNewEntry, worksheetId, entryId, date, subject }) => {
    if (!isNewEntry) navigation.navigate('WorksheetEditor', { entryId, date });
    else if (worksheetId === CHAIN_WORKSHEET_ID)
      navigation.navigate('ChainAnalysis', { date, target: subject });
    else navigation.navigate('Worksheet', { worksheetId, subject });
  };
}
