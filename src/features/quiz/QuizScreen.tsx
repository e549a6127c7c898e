import { QUIZ_QUESTION_COUNT, SKILL_MODULES, type QuizAttempt } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import {
  Card,
  HStack,
  ListRow,
  Notice,
  RowGroup,
  SegmentedBar,
  Text,
  VStack,
} from '@/components/ui';
import { MODULE_APPEARANCES } from '@/features/skills';
import { useAppNavigation, useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { useRecentAttempts } from './useRecentAttempts';

const LISTED_ATTEMPT_COUNT = 5;

function AttemptScore({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const today = useToday();
  const scoreValues = { score: attempt.score, total: QUIZ_QUESTION_COUNT };
  return (
    <VStack gap="xs">
      <HStack justify="space-between" gap="xs" wrap>
        <Text>{t(`common:modules.${attempt.module}`)}</Text>
        <Text variant="caption" tone="secondary">
          {formatDateWithContext(attempt.date, today)} · {t('score', scoreValues)}
        </Text>
      </HStack>
      <SegmentedBar
        tone="success"
        label={t('scoreLabel', scoreValues)}
        filledCount={attempt.score}
        segmentCount={QUIZ_QUESTION_COUNT}
      />
    </VStack>
  );
}

export function QuizScreen(): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useAppNavigation();
  const { attempts, status, retry } = useRecentAttempts();

  return (
    <StackScreen title={t('title')} subtitle={t('subtitle')}>
      <RowGroup>
        {SKILL_MODULES.map((module) => {
          const lastAttempt = attempts.find((attempt) => attempt.module === module);
          return (
            <ListRow
              key={module}
              icon={MODULE_APPEARANCES[module].icon}
              tone={MODULE_APPEARANCES[module].tone}
              title={t(`common:modules.${module}`)}
              subtitle={
                lastAttempt
                  ? t('lastScore', { score: lastAttempt.score, total: QUIZ_QUESTION_COUNT })
                  : t(`topics.${module}`)
              }
              onPress={() => navigation.navigate('QuizAttempt', { module })}
            />
          );
        })}
      </RowGroup>
      {status === 'failed' && (
        <Notice
          title={t('recentAttempts')}
          message={t('common:loadFailed.message')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      )}
      {attempts.length > 0 && (
        <Card title={t('recentAttempts')}>
          {attempts.slice(0, LISTED_ATTEMPT_COUNT).map((attempt) => (
            <AttemptScore key={attempt.id} attempt={attempt} />
          ))}
        </Card>
      )}
    </StackScreen>
  );
}
