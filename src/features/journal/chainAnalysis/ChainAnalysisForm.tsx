import {
  buildChainAnalysisBody,
  buildCreateEdit,
  CHAIN_ANALYSIS_STEPS,
  MAX_JOURNAL_BODY_LENGTH,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StepScreen } from '@/components/layout';
import { Card, TextField, type ButtonProps } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { useAppNavigation, useRequest, useSaveEdits, useToast } from '@/hooks';
import type { Draft } from '@/store';
import { sizes } from '@/theme';
import { BodyNotices } from '../BodyNotices';
import type { ChainAnalysisDraft } from '../drafts';
import { DraftFootnote } from './DraftFootnote';
import { EarlierAnswers } from './EarlierAnswers';

interface ChainAnalysisFormProps {
  initialDraft: ChainAnalysisDraft;
  storedDraft: Draft<ChainAnalysisDraft>;
}

export function ChainAnalysisForm({
  initialDraft,
  storedDraft,
}: ChainAnalysisFormProps): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const [draft, setDraft] = useState(initialDraft);
  const { entryId, date, step, answers } = draft;
  const stepIndex = CHAIN_ANALYSIS_STEPS.indexOf(step);
  const previousStep = CHAIN_ANALYSIS_STEPS[stepIndex - 1] ?? step;
  const nextStep = CHAIN_ANALYSIS_STEPS[stepIndex + 1];
  const body = buildChainAnalysisBody(answers, (name) => t(`chain.steps.${name}.heading`));
  const progressLabel = t('chain.stepCount', {
    step: stepIndex + 1,
    total: CHAIN_ANALYSIS_STEPS.length,
  });

  const submission = useRequest(async () => {
    const fields = { date, kind: draft.kind, title: t('chain.title'), body, mood: null };
    if (!(await saveEdits([buildCreateEdit('journalEntries', entryId, fields)]))) return;
    showToast({ message: t('chain.saved') });
    await closeWithoutDraft();
  });

  async function closeWithoutDraft(): Promise<void> {
    await storedDraft.setValue(undefined);
    navigation.goBack();
  }

  function updateDraft(changes: Partial<ChainAnalysisDraft>): void {
    const nextDraft = { ...draft, ...changes };
    const hasText = Object.values(nextDraft.answers).some((answer) => answer?.trim());
    setDraft(nextDraft);
    void storedDraft.setValue(hasText ? nextDraft : undefined);
  }

  const nextButton: ButtonProps = nextStep
    ? {
        label: answers[step]?.trim() ? t('chain.next') : t('chain.skip'),
        onPress: () => updateDraft({ step: nextStep }),
      }
    : {
        label: t('chain.save'),
        disabled: body === '' || body.length > MAX_JOURNAL_BODY_LENGTH,
        isLoading: submission.isPending,
        onPress: () => submission.run(),
      };

  return (
    <StepScreen
      key={step}
      stepIndex={stepIndex}
      stepCount={CHAIN_ANALYSIS_STEPS.length}
      progressLabel={progressLabel}
      overline={progressLabel}
      title={t(`chain.steps.${step}.question`)}
      subtitle={t(`chain.steps.${step}.guidance`)}
      nextButton={nextButton}
      onPrevious={() => updateDraft({ step: previousStep })}
    >
      <Card>
        <TextField
          multiline
          label={t('chain.answer')}
          value={answers[step] ?? ''}
          hint={!nextStep && body === '' ? t('chain.blank') : undefined}
          style={{ minHeight: 3 * sizes.touchTarget }}
          onChangeText={(text) => updateDraft({ answers: { ...answers, [step]: text } })}
        />
      </Card>
      <BodyNotices bodyLength={body.length} hasDraftWriteFailed={storedDraft.isUnsaved} />
      {!nextStep && <SharedWithNotice scope="journal" date={date} />}
      <EarlierAnswers steps={CHAIN_ANALYSIS_STEPS.slice(0, stepIndex)} answers={answers} />
      <DraftFootnote hasDraft={storedDraft.value !== undefined} onDiscard={closeWithoutDraft} />
      <DiscardChangesGuard hasChanges={storedDraft.isUnsaved && !submission.isPending} />
    </StepScreen>
  );
}
