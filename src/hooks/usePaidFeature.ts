import { requiresSubscription, type Feature } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useSubscription } from './useSubscription';

interface PaidFeatureAccess {
  isUnlocked: boolean;
  openPaywall: () => void;
  /** Returns `isUnlocked`, after opening the paywall if it is false. */
  requireUnlocked: () => boolean;
  /**
   * Runs `action` if the feature is unlocked. Otherwise it opens the paywall, and runs `action` only
   * if the user returns from it with a subscription.
   */
  runIfUnlocked: (action: () => void) => void;
}

/** A free `feature` is always unlocked. */
export function usePaidFeature(feature: Feature): PaidFeatureAccess {
  const navigation = useAppNavigation();
  const isUnlocked = useSubscription().isSubscribed || !requiresSubscription(feature);
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isUnlocked) action?.();
    }, [isUnlocked]),
  );

  function openPaywall(): void {
    navigation.navigate('Paywall', requiresSubscription(feature) ? { feature } : undefined);
  }

  function runIfUnlocked(action: () => void): void {
    if (isUnlocked) return action();
    pendingAction.current = action;
    openPaywall();
  }

  function requireUnlocked(): boolean {
    if (!isUnlocked) openPaywall();
    return isUnlocked;
  }

  return { isUnlocked, openPaywall, requireUnlocked, runIfUnlocked };
}
