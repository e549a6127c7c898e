import { addDays, ALL_DATES } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation, useRefresh, useToday } from '@/hooks';
import { useAssessmentHistory } from './useAssessmentHistory';

const COLLECTIONS = ['assessmentAssignments'] as const;
/** The row counts only this many days of requests, so that it need not load the whole history. */
const RECENT_DAY_COUNT = 90;

function useRecentAssignmentCount(): number {
  const startDate = addDays(useToday(), -RECENT_DAY_COUNT);
  // A response's local date can be the day before its assignment's UTC date.
  const { openAssignments } = useAssessmentHistory({
    ...ALL_DATES,
    startDate: addDays(startDate, -1),
  });
  return openAssignments.filter(({ createdAt }) => createdAt >= Date.parse(startDate)).length;
}

export function AssessmentsRow(): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  const assignedCount = useRecentAssignmentCount();
  useRefresh(COLLECTIONS);
  return (
    <ListRow
      icon="clipboard-outline"
      title={t('row.title')}
      subtitle={
        assignedCount > 0 ? t('row.assignedCount', { count: assignedCount }) : t('row.summary')
      }
      onPress={() => navigation.navigate('Assessments')}
    />
  );
}
