import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { usePlanSummary } from './usePlanSummary';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useAppNavigation();
  const { planName } = usePlanSummary();
  return (
    <ListRow
      icon="sparkles-outline"
      title={t('row')}
      value={planName}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
