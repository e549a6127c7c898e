import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedBar, Text, VStack } from '@/components/ui';
import { useHardwareBack } from '@/hooks';
import { useServices } from '@/services';
import { spacing } from '@/theme';
import { GuideArtwork } from './GuideArtwork';
import { GuideButtons } from './GuideButtons';
import type { GuideProps } from './GuideProps';
import { GuideFrame } from './GuideFrame';
import { StepContent } from './StepContent';

export function StepGuide({ guide, onFinish }: GuideProps): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const { haptics } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const step = guide.steps[stepIndex];
  const stepCount = guide.steps.length;
  const progressLabel = t('guide.stepCount', { step: stepIndex + 1, total: stepCount });

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  function showNextStep(): void {
    haptics.playFeedback('soft');
    if (stepIndex + 1 < stepCount) setStepIndex(stepIndex + 1);
    else onFinish();
  }

  useHardwareBack(stepIndex > 0, showPreviousStep);

  return (
    <GuideFrame
      guide={guide}
      isFooterAlwaysPinned
      footer={
        <GuideButtons
          primary={{ label: t('guide.next'), onPress: showNextStep }}
          // Back is always there, so that it never appears under a finger that was tapping Next.
          secondary={{
            label: t('common:back'),
            disabled: stepIndex === 0,
            onPress: showPreviousStep,
          }}
        />
      }
    >
      {step && (
        <StepContent step={step}>
          <GuideArtwork guideId={guide.id} />
        </StepContent>
      )}
      <VStack gap="sm" style={{ paddingHorizontal: spacing.xxl }}>
        <Text variant="overline" tone="secondary" align="center">
          {progressLabel}
        </Text>
        <SegmentedBar label={progressLabel} filledCount={stepIndex + 1} segmentCount={stepCount} />
      </VStack>
    </GuideFrame>
  );
}
