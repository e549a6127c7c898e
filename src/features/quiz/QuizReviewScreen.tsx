import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { EmptyState } from '@/components/ui';
import { useToday, type ScreenProps } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { useRangeLoad, useRow } from '@/store';
import { QuizResult } from './QuizResult';
import { QUIZ_COLLECTIONS } from './useAttempts';

export function QuizReviewScreen({ route }: ScreenProps<'QuizReview'>): ReactElement {
  const { t } = useTranslation('quiz');
  const { attemptId, date } = route.params;
  const dateLabel = formatDateWithContext(date, useToday());
  const load = useRangeLoad(QUIZ_COLLECTIONS, { startDate: date, endDate: date });
  const attempt = useRow('quizAttempts', attemptId);

  if (attempt) return <QuizResult attempt={attempt} dateLabel={dateLabel} />;
  return (
    <StackScreen>
      <LoadState load={load}>
        <EmptyState
          icon="school-outline"
          palette="meadow"
          title={t('history.missingTitle')}
          message={t('history.missingMessage')}
        />
      </LoadState>
    </StackScreen>
  );
}
