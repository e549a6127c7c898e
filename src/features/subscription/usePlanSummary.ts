import { getLocalDate } from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { useSubscription } from '@/hooks';
import { formatDate } from '@/i18n';
import { useServices } from '@/services';

/** Returns the current plan's name, and when it renews or ends. */
export function usePlanSummary(): { planName: string; statusText: string } {
  const { t } = useTranslation('subscription');
  const { clock } = useServices();
  const { entitlement, status, isSubscribed } = useSubscription();
  const expiryDate = getLocalDate(new Date(entitlement.expiresAt), clock.getTimeZone());
  return {
    planName: t(`plans.${isSubscribed ? entitlement.plan : 'none'}`),
    statusText: t(`statuses.${status}`, { date: formatDate(expiryDate, 'monthDayYear') }),
  };
}
