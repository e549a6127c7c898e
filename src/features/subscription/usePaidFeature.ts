import { isEntitled, SINGLETON_ROW_ID, type PaidFeature } from '@midpath/core';
import { useAppNavigation, useClockValue } from '@/hooks';
import { useAccount, useRow } from '@/store';

export interface PaidFeatureAccess {
  isUnlocked: boolean;
  openPaywall: () => void;
  /** Runs `action` if the feature is unlocked, and opens the paywall otherwise. */
  runIfUnlocked: (action: () => void) => void;
}

export function usePaidFeature(feature: PaidFeature): PaidFeatureAccess {
  const navigation = useAppNavigation();
  const account = useAccount();
  const entitlement = useRow('entitlements', SINGLETON_ROW_ID);
  const isUnlocked = useClockValue(() => isEntitled(entitlement, account.getServerNow()));

  function openPaywall(): void {
    navigation.navigate('Paywall', { feature });
  }

  return {
    isUnlocked,
    openPaywall,
    runIfUnlocked: (action) => (isUnlocked ? action() : openPaywall()),
  };
}
