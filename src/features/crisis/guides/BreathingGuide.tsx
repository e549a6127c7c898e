import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { useLifecycle } from '@/hooks';
import { BreathingCircle } from './BreathingCircle';
import { GuideButtons } from './GuideButtons';
import type { GuideProps } from './GuideProps';
import { GuideFrame } from './GuideFrame';
import { StepContent } from './StepContent';
import { useBreathingPhase } from './useBreathingPhase';

export function BreathingGuide({ guide, onFinish }: GuideProps): ReactElement {
  const { t } = useTranslation('crisis');
  const isMotionReduced = useReducedMotion();
  const [isRunning, setIsRunning] = useState(true);
  const phase = useBreathingPhase(isRunning);
  const [inhaleStep, exhaleStep] = guide.steps;
  const runningStep = phase.isInhaling ? inhaleStep : exhaleStep;
  const pausedStep = { instruction: t('breathing.paused'), detail: t('breathing.pausedDetail') };

  useLifecycle((state) => {
    if (state === 'background') setIsRunning(false);
  });

  return (
    <GuideFrame
      guide={guide}
      onOpenContacts={() => setIsRunning(false)}
      isFooterAlwaysPinned
      footer={
        <GuideButtons
          primary={{ label: t('breathing.finish'), onPress: onFinish }}
          secondary={{
            label: isRunning ? t('breathing.pause') : t('breathing.resume'),
            onPress: () => setIsRunning(!isRunning),
          }}
        />
      }
    >
      <StepContent step={isRunning && runningStep ? runningStep : pausedStep}>
        <BreathingCircle phase={phase} isRunning={isRunning} isMotionReduced={isMotionReduced} />
      </StepContent>
      <Text variant="caption" tone="secondary" align="center">
        {phase.completedBreathCount === 0
          ? t('breathing.hint')
          : t('breathing.breathCount', { count: phase.completedBreathCount })}
      </Text>
    </GuideFrame>
  );
}
