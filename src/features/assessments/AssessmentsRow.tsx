import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useAssessmentHistory } from './useAssessmentHistory';

export function AssessmentsRow(): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  const assignedCount = useAssessmentHistory().openAssignments.length;
  return (
    <ListRow
      icon="clipboard-outline"
      tone="accent"
      title={t('row.title')}
      subtitle={
        assignedCount > 0 ? t('row.assignedCount', { count: assignedCount }) : t('row.summary')
      }
      onPress={() => navigation.navigate('Assessments')}
    />
  );
}
