import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate } from '@/i18n';
import { useUnconfirmedChanges } from './changes/unconfirmedChanges';
import { joinProviderNames } from './grantText';
import { useGrants } from './useGrants';
import { usePauseDate } from './usePauseDate';

function useSharingSummary(): string {
  const { t } = useTranslation('sharing');
  const grants = useGrants();
  const changes = useUnconfirmedChanges();
  const pauseDate = usePauseDate();
  const activeGrants = grants.filter(({ state }) => state === 'active');
  const pendingGrants = grants.filter(({ state }) => state === 'pending');

  if (changes.length > 0) return t('unconfirmed.title');
  if (activeGrants.length > 0) {
    return pauseDate === null
      ? t('row.active', { names: joinProviderNames(activeGrants) })
      : t('row.pausesOn', { date: formatDate(pauseDate, 'monthDay') });
  }
  if (grants.some(({ state }) => state === 'paused')) return t('row.paused');
  if (pendingGrants.length > 0)
    return t('row.pending', { names: joinProviderNames(pendingGrants) });
  return grants.some(({ state }) => state === 'expired') ? t('row.expired') : t('row.none');
}

export function SharingRow(): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="people-outline"
      title={t('title')}
      subtitle={useSharingSummary()}
      onPress={() => navigation.navigate('Sharing')}
    />
  );
}
