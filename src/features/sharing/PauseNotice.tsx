import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAppNavigation, usePaidFeature } from '@/hooks';
import { formatDate } from '@/i18n';
import type { GrantWithState } from './useGrants';
import { usePauseDate } from './usePauseDate';

/** Says that the end of the subscription has paused `grants`, or soon will. */
export function PauseNotice({ grants }: { grants: GrantWithState[] }): ReactElement | null {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { openPaywall } = usePaidFeature('sharing');
  const pauseDate = usePauseDate();

  if (grants.some(({ state }) => state === 'paused')) {
    return (
      <Notice
        tone="accent"
        icon="pause-circle-outline"
        title={t('subscription.pausedTitle')}
        message={t('subscription.pausedMessage')}
        actions={[{ label: t('subscription.renew'), onPress: openPaywall }]}
      />
    );
  }
  if (pauseDate === null || !grants.some(({ state }) => state === 'active')) return null;
  return (
    <Notice
      icon="time-outline"
      title={t('subscription.endingTitle', { date: formatDate(pauseDate, 'monthDay') })}
      message={t('subscription.endingMessage')}
      actions={[
        { label: t('subscription.manage'), onPress: () => navigation.navigate('Subscription') },
      ]}
    />
  );
}
