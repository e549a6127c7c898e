import {
  areAnswerFieldsTooLong,
  buildAnswerFields,
  buildHomeworkCompletionEdits,
  buildWorksheetEdit,
  getAnswerLength,
  hasDraftChanges,
  listActiveSteps,
  MAX_WORKSHEET_ANSWER_LENGTH,
  type Worksheet,
  type WorksheetAnswer,
  type WorksheetDraft,
  type WorksheetStep,
} from '@midpath/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAppNavigation,
  useCloseScreen,
  useHomework,
  useRequest,
  useSaveEdits,
  useToast,
} from '@/hooks';
import type { Draft } from '@/store';

export interface WorksheetFormOptions {
  worksheet: Worksheet;
  /** Read once. A pull never replaces what is being typed. */
  initialDraft: WorksheetDraft;
  storedDraft: Draft<WorksheetDraft>;
}

/** Replaces a step's answer with one derived from its latest value. Undefined clears it. */
export type UpdateAnswer = (
  stepId: string,
  computeAnswer: (answer: WorksheetAnswer | undefined) => WorksheetAnswer | undefined,
) => void;

export interface WorksheetFormState {
  draft: WorksheetDraft;
  /** The steps on the current branch. */
  steps: WorksheetStep[];
  error: 'blank' | 'tooLong' | null;
  isSaving: boolean;
  /** True if leaving would lose answers, because storage refused the draft. */
  hasUnstoredChanges: boolean;
  showStep: (stepId: string) => void;
  updateAnswer: UpdateAnswer;
  /** Opens the result when it succeeds. */
  saveEntry: () => void;
  discardDraft: () => Promise<void>;
}

/** Holds the typed answers, and stores each change as a draft. */
export function useWorksheetForm({
  worksheet,
  initialDraft,
  storedDraft,
}: WorksheetFormOptions): WorksheetFormState {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  const { isClosing, closeScreen } = useCloseScreen();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const homework = useHomework();
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<WorksheetFormState['error']>(null);
  const { entryId, date, isNewEntry, answers } = draft;
  const steps = listActiveSteps(worksheet, answers);
  const storeDraft = storedDraft.setValue;

  useEffect(() => void storeDraft(hasDraftChanges(draft) ? draft : undefined), [draft, storeDraft]);

  function showStep(stepId: string): void {
    setDraft((previous) => ({ ...previous, stepId }));
  }

  const updateAnswer: UpdateAnswer = (stepId, computeAnswer) => {
    setError(null);
    setDraft((previous) => {
      const { [stepId]: previousAnswer, ...otherAnswers } = previous.answers;
      const answer = computeAnswer(previousAnswer);
      return { ...previous, answers: { ...otherAnswers, ...(answer && { [stepId]: answer }) } };
    });
  };

  async function closeWithoutDraft(navigate?: () => void): Promise<void> {
    await storeDraft(undefined);
    closeScreen(navigate);
  }

  function openResult(): void {
    if (isNewEntry) navigation.replace('WorksheetResult', { entryId, date, isJustFinished: true });
    else navigation.goBack();
  }

  const saveRequest = useRequest(async () => {
    // The subject that fills in a new entry's first step does not count as an answer.
    if (!hasDraftChanges(draft)) return isNewEntry ? setError('blank') : closeWithoutDraft();
    const oversizedStep = steps.find(
      ({ id }) => getAnswerLength(answers[id]) > MAX_WORKSHEET_ANSWER_LENGTH,
    );
    if (oversizedStep) return showStep(oversizedStep.id);
    const fields = buildAnswerFields(worksheet, answers);
    if (fields.body === '') return setError('blank');
    if (areAnswerFieldsTooLong(fields)) return setError('tooLong');

    const homeworkEdits = isNewEntry ? buildHomeworkCompletionEdits(homework.items, draft) : [];
    if (!(await saveEdits([buildWorksheetEdit(draft, fields), ...homeworkEdits]))) return;
    showToast({ message: t('form.saved') });
    await closeWithoutDraft(openResult);
  });

  return {
    draft,
    steps,
    error,
    isSaving: saveRequest.isPending,
    hasUnstoredChanges: storedDraft.isUnsaved && !isClosing,
    showStep,
    updateAnswer,
    saveEntry: () => void saveRequest.run(),
    discardDraft: () => closeWithoutDraft(),
  };
}
