import { QUIZ_QUESTION_COUNT, type AnsweredQuestion } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Notice,
  SectionHeader,
  Separated,
  Separator,
  Text,
  TextButton,
  VStack,
} from '@/components/ui';
import { useAppNavigation, useSkillsById } from '@/hooks';

function AnswerExplanation({ question }: { question: AnsweredQuestion }): ReactElement {
  const { t } = useTranslation('quiz');
  const { prompt, options, chosenIndex, correctIndex, isCorrect, explanation } = question;
  return (
    <VStack gap="sm">
      <Text font="medium">{prompt}</Text>
      <VStack gap="xs">
        {!isCorrect && (
          <Text variant="label" font="regular" tone="secondary">
            {t('result.chosenAnswer', { answer: options[chosenIndex] })}
          </Text>
        )}
        <Text variant="label" font="semibold" tone="success">
          {t('correctAnswer', { answer: options[correctIndex] })}
        </Text>
      </VStack>
      <Text variant="label" font="regular" tone="secondary">
        {explanation}
      </Text>
    </VStack>
  );
}

/** Explains every answer of an attempt, the missed ones first. */
export function AnswerReview({ questions }: { questions: AnsweredQuestion[] }): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useAppNavigation();
  const skillsById = useSkillsById();
  const missedQuestions = questions.filter(({ isCorrect }) => !isCorrect);
  const correctQuestions = questions.filter(({ isCorrect }) => isCorrect);
  const unknownCount = QUIZ_QUESTION_COUNT - questions.length;

  return (
    <>
      {unknownCount > 0 && <Notice message={t('result.unknown', { count: unknownCount })} />}
      {missedQuestions.length > 0 && <SectionHeader title={t('result.missed')} />}
      {missedQuestions.map((question) => (
        <Card key={question.id}>
          <AnswerExplanation question={question} />
          <Separator />
          <TextButton
            role="link"
            label={t('result.skillLink', { name: skillsById.get(question.skillId)?.name })}
            onPress={() => navigation.navigate('SkillDetail', { skillId: question.skillId })}
          />
        </Card>
      ))}
      {correctQuestions.length > 0 && (
        <>
          <SectionHeader title={t('result.correct', { count: correctQuestions.length })} />
          <Card>
            <Separated>
              {correctQuestions.map((question) => (
                <AnswerExplanation key={question.id} question={question} />
              ))}
            </Separated>
          </Card>
        </>
      )}
    </>
  );
}
