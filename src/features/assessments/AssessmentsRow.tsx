import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation, useRefresh } from '@/hooks';
import { useRecentAssignments } from './useAssessmentHistory';

const COLLECTIONS = ['assessmentAssignments'] as const;

export function AssessmentsRow(): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  const assignedCount = useRecentAssignments().length;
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
