import { QUIZ_QUESTION_COUNT } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation, useRefresh } from '@/hooks';
import { QUIZ_COLLECTIONS, useAttempts } from './useAttempts';

export function QuizRow(): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useAppNavigation();
  const [lastAttempt] = useAttempts('recent').attempts;
  useRefresh(QUIZ_COLLECTIONS);
  return (
    <ListRow
      icon="school-outline"
      tone="success"
      title={t('row')}
      subtitle={
        lastAttempt
          ? t('lastScore', { score: lastAttempt.score, total: QUIZ_QUESTION_COUNT })
          : t('rowHint')
      }
      onPress={() => navigation.navigate('Quiz')}
    />
  );
}
