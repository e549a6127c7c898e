import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '@/hooks';
import { spacing } from '@/theme';
import { Button, HStack, SegmentedBar, VStack, type ButtonProps } from '../ui';
import type { ScreenTitleProps } from './ScreenTitle';
import { StackScreen } from './StackScreen';

interface StepScreenProps extends Partial<ScreenTitleProps> {
  stepIndex: number;
  stepCount: number;
  progressLabel: string;
  nextButton: ButtonProps;
  onPrevious: () => void;
  children: ReactNode;
}

/** One step of a form that can be closed and resumed: progress in the header, Back and Next below. */
export function StepScreen({
  stepIndex,
  stepCount,
  progressLabel,
  nextButton,
  onPrevious,
  ...screenProps
}: StepScreenProps): ReactElement {
  const { t } = useTranslation('common');
  useHardwareBack(stepIndex > 0, onPrevious);
  return (
    <StackScreen
      backIcon="close"
      headerCenter={
        stepCount > 1 && (
          <VStack style={{ paddingHorizontal: spacing.sm }}>
            <SegmentedBar
              label={progressLabel}
              segmentCount={stepCount}
              filledCount={Math.min(stepCount, stepIndex + 1)}
            />
          </VStack>
        )
      }
      footer={
        <HStack align="stretch" gap="sm">
          {stepIndex > 0 && (
            <Button variant="card" label={t('back')} style={{ flex: 1 }} onPress={onPrevious} />
          )}
          <Button style={{ flex: 2 }} {...nextButton} />
        </HStack>
      }
      {...screenProps}
    />
  );
}
