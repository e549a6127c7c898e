import { QUIZ_QUESTION_COUNT, SKILL_MODULES } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/ui';
import { MODULE_APPEARANCES } from '@/features/skills';
import { useAppNavigation, useRefresh } from '@/hooks';
import { AttemptHistory } from './AttemptHistory';
import { QUIZ_COLLECTIONS, useAttempts } from './useAttempts';

export function QuizScreen(): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useAppNavigation();
  const { attempts } = useAttempts('recent');
  useRefresh(QUIZ_COLLECTIONS);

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
      <AttemptHistory />
    </StackScreen>
  );
}
