import type { ImportContent } from '@midpath/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StepScreen } from '@/components/layout';
import { TextButton, VStack } from '@/components/ui';
import { spacing } from '@/theme';
import { PreviewStep } from '../preview/PreviewStep';

export interface ImportStep {
  name: 'dates' | 'moods' | 'activities' | 'columns' | 'scales';
  isComplete: boolean;
  content: ReactNode;
}

export interface FileProps {
  fileName: string;
  /** Returns to the choice of a file. */
  onCancel: () => void;
}

interface StepSequenceProps extends FileProps {
  /** A step that the file does not need is `false`. */
  steps: (ImportStep | false)[];
  hasChanges: boolean;
  /** Called once every step is complete. */
  buildContent: () => ImportContent;
}

/** Shows `steps` one at a time, and then the preview. */
export function StepSequence({
  steps: allSteps,
  hasChanges,
  buildContent,
  fileName,
  onCancel,
}: StepSequenceProps): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = allSteps.filter((step) => step !== false);
  const step = steps[stepIndex];
  const stepCount = steps.length + 1;
  const frame = {
    stepIndex,
    stepCount,
    progressLabel: t('stepProgress', { stepNumber: stepIndex + 1, stepCount }),
    onPrevious: () => setStepIndex(stepIndex - 1),
  };
  const cancelLink = stepIndex === 0 && (
    <VStack align="center" style={{ paddingVertical: spacing.md }}>
      <TextButton label={t('chooseAnother')} onPress={onCancel} />
    </VStack>
  );

  return step ? (
    <StepScreen
      key={step.name}
      {...frame}
      overline={frame.progressLabel}
      title={t(`${step.name}.title`)}
      subtitle={t(`${step.name}.subtitle`)}
      nextButton={{
        label: t('common:continue'),
        disabled: !step.isComplete,
        onPress: () => setStepIndex(stepIndex + 1),
      }}
    >
      {step.content}
      {cancelLink}
      <DiscardChangesGuard hasChanges={hasChanges} />
    </StepScreen>
  ) : (
    <PreviewStep frame={frame} fileName={fileName} buildContent={buildContent} onCancel={onCancel}>
      <DiscardChangesGuard hasChanges={hasChanges} />
    </PreviewStep>
  );
}
