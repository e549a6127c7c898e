import { QUIZ_QUESTION_COUNT, type DrawnQuestion } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, Icon, Notice, OptionRow, SegmentedBar, Text, VStack } from '@/components/ui';
import { useServices } from '@/services';
import { spacing } from '@/theme';

interface MarkedOptionProps {
  text: string;
  isChosen: boolean;
  isCorrect: boolean;
}

/** An option after the answer is checked. */
function MarkedOption({ text, isChosen, isCorrect }: MarkedOptionProps): ReactElement {
  const { t } = useTranslation('quiz');
  return (
    <OptionRow
      isCard
      aria-checked={isChosen}
      aria-label={isCorrect ? t('correctAnswer', { answer: text }) : text}
      label={text}
      tone={isCorrect ? 'success' : 'neutral'}
      isSelected={isChosen || isCorrect}
      trailing={
        isChosen && !isCorrect ? <Icon name="close-circle" tone="secondary" size={22} /> : undefined
      }
    />
  );
}

interface QuestionStepProps {
  question: DrawnQuestion;
  /** From 1. */
  questionNumber: number;
  isAnswered: boolean;
  onAnswer: (optionIndex: number) => void;
  onNext: () => void;
}

export function QuestionStep({
  question,
  questionNumber,
  isAnswered,
  onAnswer,
  onNext,
}: QuestionStepProps): ReactElement {
  const { t } = useTranslation('quiz');
  const { haptics } = useServices();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const { prompt, shuffledOptions, correctIndex, explanation } = question;
  const isCorrect = chosenIndex === correctIndex;
  const verdict = isCorrect ? t('correct') : t('incorrect');
  const progressLabel = t('progress', { number: questionNumber, total: QUIZ_QUESTION_COUNT });
  const nextLabel = questionNumber < QUIZ_QUESTION_COUNT ? t('next') : t('finish');

  function checkAnswer(): void {
    if (chosenIndex === null) return;
    haptics.playFeedback(isCorrect ? 'success' : 'soft');
    onAnswer(chosenIndex);
  }

  return (
    <StackScreen
      headerCenter={
        <VStack style={{ paddingHorizontal: spacing.sm }}>
          <SegmentedBar
            label={progressLabel}
            filledCount={questionNumber}
            segmentCount={QUIZ_QUESTION_COUNT}
          />
        </VStack>
      }
      footer={
        <>
          {isAnswered && (
            <Notice
              tone={isCorrect ? 'success' : 'info'}
              icon={isCorrect ? 'checkmark-circle-outline' : 'bulb-outline'}
              title={verdict}
              message={explanation}
            />
          )}
          <Button
            label={isAnswered ? nextLabel : t('check')}
            disabled={chosenIndex === null}
            onPress={isAnswered ? onNext : checkAnswer}
          />
        </>
      }
    >
      <VStack gap="xs" style={{ padding: spacing.xs }}>
        <Text variant="overline" tone="secondary">
          {progressLabel}
        </Text>
        <Text variant="subtitle" role="heading">
          {prompt}
        </Text>
      </VStack>
      <VStack role="radiogroup" aria-label={t('answers')} gap="sm">
        {shuffledOptions.map(({ index, text }) =>
          isAnswered ? (
            <MarkedOption
              key={index}
              text={text}
              isChosen={index === chosenIndex}
              isCorrect={index === correctIndex}
            />
          ) : (
            <OptionRow
              key={index}
              isCard
              label={text}
              isSelected={index === chosenIndex}
              onPress={() => setChosenIndex(index)}
            />
          ),
        )}
      </VStack>
    </StackScreen>
  );
}
