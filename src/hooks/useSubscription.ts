import {
  getSubscriptionStatus,
  isSubscribedStatus,
  NO_ENTITLEMENT,
  SINGLETON_ROW_ID,
  type Entitlement,
  type SubscriptionStatus,
} from '@midpath/core';
import { useAccount, useRow } from '@/store';
import { useClockValue } from './useClockValue';

interface Subscription {
  entitlement: Entitlement;
  status: SubscriptionStatus;
  isSubscribed: boolean;
}

/** Reads the synced entitlement, so it works offline. */
export function useSubscription(): Subscription {
  const account = useAccount();
  const entitlement = useRow('entitlements', SINGLETON_ROW_ID) ?? NO_ENTITLEMENT;
  const status = useClockValue(() => getSubscriptionStatus(entitlement, account.getServerNow()));
  return { entitlement, status, isSubscribed: isSubscribedStatus(status) };
}
