import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen, StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Button, HStack, SegmentedBar, Text, TextButton, VStack } from '@/components/ui';
import { useItemSection } from '@/features/cardItems';
import { useRequestPermission } from '@/features/reminders';
import { useHardwareBack, useRefresh, useRequest, useSaveEdits } from '@/hooks';
import { useDraft, useUser } from '@/store';
import { spacing } from '@/theme';
import { buildSetupEdits } from './buildSetupEdits';
import {
  listSetupSteps,
  migrateSetupDraft,
  SKIPPED_STEP_VALUES,
  type SetupDraft,
  type Version1SetupDraft,
} from './setupDraft';
import { SetupStepContent } from './SetupStepContent';

/** Another phone can finish first, which ends the steps on this one. */
const COLLECTIONS = ['users'] as const;

/** Onboarding. The choices are a draft until the last step saves them together. */
export function CardSetupScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const user = useUser();
  const saveEdits = useSaveEdits();
  const requestPermission = useRequestPermission();
  const states = { targets: useItemSection('targets'), activities: useItemSection('activities') };
  const storedDraft = useDraft<SetupDraft | Version1SetupDraft>('onboardingDraft');
  const draft = migrateSetupDraft(storedDraft.value, states);
  const { step } = draft;
  const steps = listSetupSteps(draft);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];

  const completion = useRequest(async (finalDraft: SetupDraft) => {
    if (finalDraft.hasReminder) void requestPermission();
    if (await saveEdits(buildSetupEdits(user, finalDraft, states)))
      await storedDraft.setValue(undefined);
  });

  function updateDraft(changes: Partial<SetupDraft>): void {
    void storedDraft.setValue({ ...draft, ...changes });
  }

  function completeStep(changes: Partial<SetupDraft>): void {
    const nextStep = listSetupSteps({ ...draft, ...changes })[stepIndex + 1];
    if (nextStep) updateDraft({ ...changes, step: nextStep });
    else void completion.run({ ...draft, ...changes });
  }

  function showPreviousStep(): void {
    if (previousStep) updateDraft({ step: previousStep });
  }

  useRefresh(COLLECTIONS);
  useHardwareBack(previousStep !== undefined, showPreviousStep);

  if (storedDraft.status === 'failed') {
    return (
      <MessageScreen>
        <LoadState load={storedDraft} />
      </MessageScreen>
    );
  }

  const progressLabel = t('stepCount', { step: stepIndex + 1, total: steps.length });
  return (
    <StackScreen
      key={step}
      overline={
        <HStack justify="space-between" gap="md" style={{ zIndex: 1 }}>
          <Text variant="overline" tone="secondary">
            {progressLabel}
          </Text>
          <TextButton label={t('skip')} onPress={() => completeStep(SKIPPED_STEP_VALUES[step])} />
        </HStack>
      }
      title={t(`${step}.title`)}
      subtitle={t(`${step}.subtitle`)}
      backIcon={previousStep ? 'chevron-back' : null}
      onBack={showPreviousStep}
      headerCenter={
        <VStack style={{ paddingHorizontal: spacing.sm }}>
          <SegmentedBar
            label={progressLabel}
            filledCount={stepIndex + 1}
            segmentCount={steps.length}
          />
        </VStack>
      }
      footer={
        step === 'card' ? (
          <>
            <Button
              label={t('card.useStandard')}
              onPress={() => completeStep({ cardChoice: 'standard' })}
            />
            <Button
              variant="card"
              label={t('card.chooseOwn')}
              onPress={() => completeStep({ cardChoice: 'own' })}
            />
          </>
        ) : (
          <Button
            label={step === 'reminder' ? t('finish') : t('common:continue')}
            isLoading={completion.isPending}
            onPress={() => completeStep({})}
          />
        )
      }
    >
      <SetupStepContent draft={draft} states={states} onChange={updateDraft} />
    </StackScreen>
  );
}
