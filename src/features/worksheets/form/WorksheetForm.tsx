import { CHAIN_WORKSHEET_ID } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, HStack, Notice, SegmentedBar } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { useAnnouncement, useHardwareBack } from '@/hooks';
import { StepField } from '../fields/StepField';
import { CrisisOffer } from './CrisisOffer';
import { FormFootnote } from './FormFootnote';
import { RecalledAnswers } from './RecalledAnswers';
import { SaveButton } from './SaveButton';
import { StepHint } from './StepHint';
import { useWorksheetForm, type WorksheetFormOptions } from './useWorksheetForm';

/** Asks a worksheet's questions, one at a time. `notice` is shown on the first. */
export function WorksheetForm({
  notice,
  ...options
}: WorksheetFormOptions & { notice?: ReactNode }): ReactElement {
  const { t } = useTranslation(['worksheets', 'common']);
  const { worksheet, initialDraft } = options;
  const form = useWorksheetForm(options);
  const { steps, draft, showStep } = form;
  const stepIndex = Math.max(
    0,
    steps.findIndex(({ id }) => id === draft.stepId),
  );
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`worksheetId=${worksheet.id} has no unconditional step`);

  // Back from the answer that an edit opened returns to the result.
  const isEditedStep = !draft.isNewEntry && step.id === initialDraft.stepId;
  const previousStep = isEditedStep ? undefined : steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];
  const canSave = !nextStep || !draft.isNewEntry;
  // A chain looks back on self-harm, so those words are expected in it.
  const offersCrisis = worksheet.id !== CHAIN_WORKSHEET_ID;
  const showPreviousStep = previousStep && (() => showStep(previousStep.id));
  const progressLabel = t('form.progress', {
    title: worksheet.title,
    number: stepIndex + 1,
    total: steps.length,
  });
  useHardwareBack(previousStep !== undefined, () => showPreviousStep?.());
  useAnnouncement(`${progressLabel}. ${step.question}`);

  const footer = (
    <HStack align="stretch" gap="sm">
      {nextStep && (
        <Button
          variant={canSave ? 'card' : 'filled'}
          label={t('common:continue')}
          style={{ flex: 1 }}
          onPress={() => showStep(nextStep.id)}
        />
      )}
      {canSave && <SaveButton worksheet={worksheet} form={form} />}
    </HStack>
  );

  return (
    <StackScreen
      key={step.id}
      overline={progressLabel}
      title={step.question}
      headerCenter={
        <SegmentedBar
          label={progressLabel}
          segmentCount={steps.length}
          filledCount={stepIndex + 1}
        />
      }
      footer={footer}
      onBack={showPreviousStep}
    >
      {stepIndex === 0 && notice}
      {stepIndex === 0 && worksheet.caution && <Notice isStatic message={worksheet.caution} />}
      <RecalledAnswers worksheet={worksheet} step={step} answers={draft.answers} />
      <StepField
        worksheet={worksheet}
        step={step}
        answers={draft.answers}
        updateAnswer={form.updateAnswer}
      />
      {offersCrisis && <CrisisOffer answer={draft.answers[step.id]} />}
      <StepHint step={step} />
      {form.error && <Notice tone="danger" message={t(`form.errors.${form.error}`)} />}
      {form.hasUnstoredChanges && <Notice tone="danger" message={t('form.draftNotStored')} />}
      {canSave && <SharedWithNotice scope="journal" date={draft.date} entryId={draft.entryId} />}
      <FormFootnote title={worksheet.title} form={form} isFirstStep={stepIndex === 0} />
      <DiscardChangesGuard hasChanges={form.hasUnstoredChanges} />
    </StackScreen>
  );
}
