import { listAnsweredQuestions, QUIZ_QUESTION_COUNT, type QuizAttempt } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Artwork, Button, Card, HStack, Icon, SegmentedBar, Text, VStack } from '@/components/ui';
import { MODULE_APPEARANCES } from '@/features/skills';
import { useAppNavigation } from '@/hooks';
import { ON_ARTWORK_COLOR } from '@/theme';
import { QUIZ_QUESTIONS } from '@content/quiz';
import { AnswerReview } from './AnswerReview';

const MIN_HIGH_SCORE = 7;

function getScoreBand(score: number): 'perfect' | 'high' | 'low' {
  if (score === QUIZ_QUESTION_COUNT) return 'perfect';
  return score >= MIN_HIGH_SCORE ? 'high' : 'low';
}

interface QuizResultProps {
  attempt: Pick<QuizAttempt, 'module' | 'score' | 'questionIds' | 'answers'>;
  /** When a past attempt was taken. */
  dateLabel?: string;
}

export function QuizResult({ attempt, dateLabel }: QuizResultProps): ReactElement {
  const { module, score } = attempt;
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useAppNavigation();
  const { icon, palette } = MODULE_APPEARANCES[module];
  const band = getScoreBand(score);
  const scoreValues = { score, total: QUIZ_QUESTION_COUNT };

  return (
    <StackScreen
      backIcon="close"
      overline={[t(`common:modules.${module}`), dateLabel].filter(Boolean).join(' · ')}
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
      <AnswerReview questions={listAnsweredQuestions(QUIZ_QUESTIONS, attempt)} />
    </StackScreen>
  );
}
