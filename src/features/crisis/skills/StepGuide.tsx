import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Button, Icon, SegmentedBar, Text, VStack } from '@/components/ui';
import { useHardwareBack } from '@/hooks';
import { useServices } from '@/services';
import { ON_ARTWORK_COLOR, spacing } from '@/theme';
import type { GuideProps } from './GuideProps';
import { GuideScreen } from './GuideScreen';
import { SKILL_APPEARANCE } from './skillAppearance';
import { StepContent, useStepArtworkSize } from './StepContent';

export function StepGuide({ skill, onFinish }: GuideProps): ReactElement {
  const { t } = useTranslation('crisis');
  const { haptics } = useServices();
  const artworkSize = useStepArtworkSize();
  const [stepIndex, setStepIndex] = useState(0);
  const { icon, palette } = SKILL_APPEARANCE[skill.id];
  const step = skill.steps[stepIndex];
  const stepCount = skill.steps.length;
  const progressLabel = t('skill.stepCount', { step: stepIndex + 1, total: stepCount });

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
    <GuideScreen
      skillTitle={skill.title}
      onBack={stepIndex > 0 ? showPreviousStep : undefined}
      footer={
        <VStack gap="lg">
          <VStack gap="sm" style={{ paddingHorizontal: spacing.xxl }}>
            <Text variant="overline" tone="secondary" align="center">
              {progressLabel}
            </Text>
            <SegmentedBar
              label={progressLabel}
              filledCount={stepIndex + 1}
              segmentCount={stepCount}
            />
          </VStack>
          <Button label={t('skill.next')} onPress={showNextStep} />
        </VStack>
      }
    >
      {step && (
        <StepContent step={step}>
          <Artwork size={artworkSize} palette={palette}>
            <Icon name={icon} size={artworkSize / 4} color={ON_ARTWORK_COLOR} />
          </Artwork>
        </StepContent>
      )}
    </GuideScreen>
  );
}
