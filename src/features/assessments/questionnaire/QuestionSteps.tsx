import { hasRiskAnswer, listAssessmentQuestions, type Assessment } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen } from '@/components/layout';
import { OptionRow, Text, VStack } from '@/components/ui';
import { useServices } from '@/services';
import { spacing } from '@/theme';
import { CrisisOffer } from '../CrisisOffer';
import { CrisisHelpSheet } from './CrisisHelpSheet';

interface QuestionStepsProps {
  assessment: Assessment;
  answers: readonly number[];
  isSubmitting: boolean;
  onChange: (answers: number[]) => void;
  onSubmit: () => void;
}

/** Shows one question at a time, starting at the first that has no answer. */
export function QuestionSteps({
  assessment,
  answers,
  isSubmitting,
  onChange,
  onSubmit,
}: QuestionStepsProps): ReactElement | null {
  const { t } = useTranslation('assessments');
  const { haptics } = useServices();
  const { code, items, instructions } = assessment;
  const questions = listAssessmentQuestions(assessment, answers);
  const lastIndex = questions.length - 1;
  const [questionIndex, setQuestionIndex] = useState(Math.min(answers.length, lastIndex));
  const [isHelpSheetOpen, setIsHelpSheetOpen] = useState(false);
  const isHelpOffered = hasRiskAnswer(assessment, answers);
  const question = questions[questionIndex];
  const isScored = questionIndex < items.length;
  const progressLabel = isScored
    ? t('question.progress', { code, question: questionIndex + 1, total: items.length })
    : t('question.unscored', { code });

  function selectAnswer(value: number): void {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = value;
    haptics.playFeedback('selection');
    onChange(nextAnswers);
    // The inline offer can be below the viewport on a small phone or with large text.
    if (!isHelpOffered && hasRiskAnswer(assessment, nextAnswers)) setIsHelpSheetOpen(true);
  }

  if (!question) return null;
  return (
    <StepScreen
      key={questionIndex}
      stepIndex={questionIndex}
      stepCount={items.length}
      progressLabel={progressLabel}
      onPrevious={() => setQuestionIndex(questionIndex - 1)}
      nextButton={{
        label: questionIndex === lastIndex ? t('question.finish') : t('question.next'),
        disabled: answers[questionIndex] === undefined,
        isLoading: isSubmitting,
        onPress: questionIndex === lastIndex ? onSubmit : () => setQuestionIndex(questionIndex + 1),
      }}
    >
      <VStack gap="sm" style={{ padding: spacing.xs }}>
        <Text variant="overline" tone="secondary">
          {progressLabel}
        </Text>
        {isScored && <Text tone="secondary">{instructions}</Text>}
        <Text variant="subtitle" role="heading">
          {question.prompt}
        </Text>
      </VStack>
      <VStack role="radiogroup" aria-label={question.prompt} gap="sm">
        {question.values.map((value, optionIndex) => (
          <OptionRow
            key={value}
            isCard
            label={question.options[optionIndex] ?? ''}
            isSelected={answers[questionIndex] === value}
            onPress={() => selectAnswer(value)}
          />
        ))}
      </VStack>
      {isHelpOffered && <CrisisOffer />}
      {isHelpSheetOpen && <CrisisHelpSheet onClose={() => setIsHelpSheetOpen(false)} />}
    </StepScreen>
  );
}
