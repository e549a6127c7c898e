import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

export function SafetyPlanRow({ hasPlan }: { hasPlan: boolean }): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={t('plan.title')}
      subtitle={hasPlan ? t('plan.summary') : t('plan.emptySummary')}
      onPress={() => navigation.navigate('SafetyPlan')}
    />
  );
}
