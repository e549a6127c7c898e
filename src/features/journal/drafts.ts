import type { ChainAnalysisAnswers, ChainAnalysisStep, JournalFormValues } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/services';
import { useAccount, useLocalValue, type LocalValue } from '@/store';

const DRAFT_SCOPE = 'journalDrafts';
/** Characters of JSON. Once encrypted, a longer draft could pass Android's 2 MB limit on a value. */
const MAX_DRAFT_LENGTH = 400_000;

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

export interface DraftStore<Draft> extends Omit<LocalValue<Draft>, 'setValue'> {
  /** True if the latest draft was too long to store, or storage failed. */
  hasWriteFailed: boolean;
  /** Replaces the draft, or removes it if undefined. */
  storeDraft: (draft: Draft | undefined) => Promise<void>;
}

export function useDraftStore<Draft extends JournalDraft>(key: string): DraftStore<Draft> {
  const { setValue, ...localValue } = useLocalValue<Draft>(`${DRAFT_SCOPE}/${key}`);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function storeDraft(draft: Draft | undefined): Promise<void> {
    const isTooLong = draft !== undefined && JSON.stringify(draft).length > MAX_DRAFT_LENGTH;
    setHasWriteFailed(isTooLong || !(await setValue(draft)));
  }

  return { ...localValue, hasWriteFailed, storeDraft };
}

interface DraftList {
  drafts: JournalDraft[];
  hasReadFailed: boolean;
  loadDrafts: () => void;
}

/** Returns every stored draft, read again whenever the screen gains focus. */
export function useDraftList(): DraftList {
  const storage = useAccount().storage.local;
  const { crashReporter } = useServices();
  const [result, setResult] = useState({ drafts: [] as JournalDraft[], hasReadFailed: false });

  const loadDrafts = useCallback(() => {
    const scope = storage.createScope(DRAFT_SCOPE);
    scope
      .listKeys()
      .then((keys) => scope.readValues<JournalDraft>(keys))
      .then((drafts) => setResult({ drafts: [...drafts.values()], hasReadFailed: false }))
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        setResult({ drafts: [], hasReadFailed: true });
      });
  }, [crashReporter, storage]);

  useFocusEffect(loadDrafts);
  return { ...result, loadDrafts };
}
