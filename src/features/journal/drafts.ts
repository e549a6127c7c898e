import type { ChainAnalysisAnswers, ChainAnalysisStep, JournalFormValues } from '@midpath/core';
import { useDraft, useDrafts, type Draft, type Load } from '@/store';

const DRAFT_SCOPE = 'journalDrafts';

export interface EntryDraft {
  kind: 'freeText';
  entryId: string;
  /** The editor's route parameter. An edited date is in `changes`. */
  date: string;
  name: string;
  changes: Partial<JournalFormValues>;
}

export interface ChainAnalysisDraft {
  kind: 'chainAnalysis';
  entryId: string;
  date: string;
  step: ChainAnalysisStep;
  answers: ChainAnalysisAnswers;
}

export type JournalDraft = EntryDraft | ChainAnalysisDraft;

export function useJournalDraft<Value extends JournalDraft>(key: string): Draft<Value> {
  return useDraft(`${DRAFT_SCOPE}/${key}`);
}

export function useJournalDrafts(): Load & { values: Map<string, JournalDraft> } {
  return useDrafts(DRAFT_SCOPE);
}
