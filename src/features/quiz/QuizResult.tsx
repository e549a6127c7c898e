import { QUIZ_QUESTION_COUNT, type QuizQuestion, type SkillModule } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import {
  Artwork,
  Button,
  Card,
  HStack,
  Icon,
  SectionHeader,
  SegmentedBar,
  Separator,
  Text,
  TextButton,
  VStack,
} from '@/components/ui';
import { MODULE_APPEARANCES } from '@/features/skills';
import { useAppNavigation, useSkillsById } from '@/hooks';
import { ON_ARTWORK_COLOR } from '@/theme';

const MIN_HIGH_SCORE = 7;

function getScoreBand(score: number): 'perfect' | 'high' | 'low' {
  if (score === QUIZ_QUESTION_COUNT) return 'perfect';
  return score >= MIN_HIGH_SCORE ? 'high' : 'low';
}

function MissedQuestionCard({ question }: { question: QuizQuestion }): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useAppNavigation();
  const { skillId, prompt, options, correctIndex } = question;
  const skill = useSkillsById().get(skillId);
  return (
    <Card>
      <Text>{prompt}</Text>
      <Text font="semibold" tone="success">
        {t('correctAnswer', { answer: options[correctIndex] })}
      </Text>
      <Separator />
      <TextButton
        role="link"
        label={t('result.skillLink', { name: skill?.name })}
        onPress={() => navigation.navigate('SkillDetail', { skillId })}
      />
    </Card>
  );
}

interface QuizResultProps {
  module: SkillModule;
  score: number;
  missedQuestions: QuizQuestion[];
}

export function QuizResult({ module, score, missedQuestions }: QuizResultProps): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useAppNavigation();
  const { icon, palette } = MODULE_APPEARANCES[module];
  const band = getScoreBand(score);
  const scoreValues = { score, total: QUIZ_QUESTION_COUNT };

  return (
    <StackScreen
      backIcon="close"
      overline={t(`common:modules.${module}`)}
      title={t(`result.${band}.title`)}
      footer={
        <HStack gap="sm" align="stretch">
          <Button
            variant="tinted"
            label={t('result.again')}
            onPress={() => navigation.replace('QuizAttempt', { module })}
            style={{ flex: 1 }}
          />
          <Button
            label={t('common:done')}
            onPress={() => navigation.goBack()}
            style={{ flex: 1 }}
          />
        </HStack>
      }
    >
      <Card>
        <HStack gap="sm">
          <VStack fill gap="xs">
            <Text variant="figure">{t('score', scoreValues)}</Text>
            <Text tone="secondary">{t(`result.${band}.message`)}</Text>
          </VStack>
          <Artwork size={96} palette={palette}>
            <Icon name={icon} size={30} color={ON_ARTWORK_COLOR} />
          </Artwork>
        </HStack>
        <SegmentedBar
          tone="success"
          label={t('scoreLabel', scoreValues)}
          filledCount={score}
          segmentCount={QUIZ_QUESTION_COUNT}
        />
      </Card>
      {missedQuestions.length > 0 && <SectionHeader title={t('result.missed')} />}
      {missedQuestions.map((question) => (
        <MissedQuestionCard key={question.id} question={question} />
      ))}
    </StackScreen>
  );
}
