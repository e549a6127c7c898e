import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Icon, SegmentedBar, Text, VStack } from '@/components/ui';
import { useHardwareBack } from '@/hooks';
import { useServices } from '@/services';
import { ON_ARTWORK_COLOR, spacing } from '@/theme';
import { GuideButtons } from './GuideButtons';
import type { GuideProps } from './GuideProps';
import { GuideFrame } from './GuideFrame';
import { GUIDE_APPEARANCE } from './guideAppearance';
import { StepContent, useStepArtworkSize } from './StepContent';

export function StepGuide({ guide, onFinish }: GuideProps): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const { haptics } = useServices();
  const artworkSize = useStepArtworkSize();
  const [stepIndex, setStepIndex] = useState(0);
  const { icon, palette } = GUIDE_APPEARANCE[guide.id];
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
          secondary={
            stepIndex > 0 ? { label: t('common:back'), onPress: showPreviousStep } : undefined
          }
        />
      }
    >
      {step && (
        <StepContent step={step}>
          <Artwork size={artworkSize} palette={palette}>
            <Icon name={icon} size={artworkSize / 4} color={ON_ARTWORK_COLOR} />
          </Artwork>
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
