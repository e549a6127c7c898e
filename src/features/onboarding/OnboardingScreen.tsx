import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen, StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Button, SegmentedBar, VStack } from '@/components/ui';
import { StarterActivityPicker, StarterTargetPicker } from '@/features/cardItems';
import { useHardwareBack, useRequest, useSaveEdits } from '@/hooks';
import { useServices } from '@/services';
import { useDraft, useUser } from '@/store';
import { spacing } from '@/theme';
import {
  buildOnboardingEdits,
  EMPTY_DRAFT,
  ONBOARDING_STEPS,
  SKIPPED_ANSWERS,
  type OnboardingDraft,
} from './onboardingDraft';
import { ReminderStep } from './ReminderStep';
import { SkillsStep } from './SkillsStep';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { createId, crashReporter, push } = useServices();
  const user = useUser();
  const saveEdits = useSaveEdits();
  const storedDraft = useDraft<OnboardingDraft>('onboardingDraft');
  const draft = storedDraft.value ?? EMPTY_DRAFT;
  const { step } = draft;
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const previousStep = ONBOARDING_STEPS[stepIndex - 1];
  const nextStep = ONBOARDING_STEPS[stepIndex + 1];

  const completion = useRequest(async (finalDraft: OnboardingDraft) => {
    if (finalDraft.hasReminder) await push.requestPermission().catch(crashReporter.reportError);
    if (await saveEdits(buildOnboardingEdits(user, finalDraft, createId)))
      await storedDraft.setValue(undefined);
  });

  function updateDraft(changes: Partial<OnboardingDraft>): void {
    void storedDraft.setValue({ ...draft, ...changes });
  }

  function completeStep(changes: Partial<OnboardingDraft>): void {
    if (nextStep) updateDraft({ ...changes, step: nextStep });
    else void completion.run({ ...draft, ...changes });
  }

  function showPreviousStep(): void {
    if (previousStep) updateDraft({ step: previousStep });
  }

  useHardwareBack(previousStep !== undefined, showPreviousStep);

  if (storedDraft.status === 'failed') {
    return (
      <MessageScreen>
        <LoadState load={storedDraft} />
      </MessageScreen>
    );
  }

  const stepCount = t('stepCount', { step: stepIndex + 1, total: ONBOARDING_STEPS.length });
  return (
    <StackScreen
      key={step}
      overline={stepCount}
      title={t(`${step}.title`)}
      subtitle={t(`${step}.subtitle`)}
      backIcon={previousStep ? 'chevron-back' : null}
      onBack={showPreviousStep}
      headerCenter={
        <VStack style={{ paddingHorizontal: spacing.sm }}>
          <SegmentedBar
            label={stepCount}
            filledCount={stepIndex + 1}
            segmentCount={ONBOARDING_STEPS.length}
          />
        </VStack>
      }
      footer={
        <VStack gap="xs">
          <Button
            label={nextStep ? t('common:continue') : t('finish')}
            isLoading={completion.isPending}
            onPress={() => completeStep({})}
          />
          <Button
            isCompact
            variant="plain"
            label={t('skip')}
            onPress={() => completeStep(SKIPPED_ANSWERS[step])}
          />
        </VStack>
      }
    >
      {step === 'skills' && (
        <SkillsStep skillIds={draft.skillIds} onChange={(skillIds) => updateDraft({ skillIds })} />
      )}
      {step === 'targets' && (
        <StarterTargetPicker
          selectedItems={draft.targets}
          onChange={(targets) => updateDraft({ targets })}
        />
      )}
      {step === 'activities' && (
        <StarterActivityPicker
          selectedItems={draft.activities}
          onChange={(activities) => updateDraft({ activities })}
        />
      )}
      {step === 'reminder' && (
        <ReminderStep
          time={draft.reminderTime}
          onChange={(reminderTime) => updateDraft({ reminderTime })}
        />
      )}
    </StackScreen>
  );
}
