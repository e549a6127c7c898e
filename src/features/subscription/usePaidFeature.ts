import { isEntitled, requiresSubscription, SINGLETON_ROW_ID, type Feature } from '@midpath/core';
import { useAppNavigation, useClockValue } from '@/hooks';
import { useAccount, useRow } from '@/store';

export interface PaidFeatureAccess {
  isUnlocked: boolean;
  openPaywall: () => void;
  /** Runs `action` if the feature is unlocked, and opens the paywall otherwise. */
  runIfUnlocked: (action: () => void) => void;
}

/** A free `feature` is always unlocked. */
export function usePaidFeature(feature: Feature): PaidFeatureAccess {
  const navigation = useAppNavigation();
  const account = useAccount();
  const entitlement = useRow('entitlements', SINGLETON_ROW_ID);
  const isSubscribed = useClockValue(() => isEntitled(entitlement, account.getServerNow()));
  const isUnlocked = isSubscribed || !requiresSubscription(feature);

  function openPaywall(): void {
    navigation.navigate('Paywall', requiresSubscription(feature) ? { feature } : undefined);
  }

  return {
    isUnlocked,
    openPaywall,
    runIfUnlocked: (action) => (isUnlocked ? action() : openPaywall()),
  };
}
