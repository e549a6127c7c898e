import type { CollectionName } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/services';
import { useAccount } from '@/store';
import { useVoiceLink } from './useVoiceLink';

export const POLL_INTERVAL_MS = 5000;

const CHECK_IN_COLLECTIONS = ['diaryEntries', 'entrySkills'] as const;

/** Pulls `collections` while the screen is focused and the app is active. `collections` must be a constant. */
export function usePolling(collections: readonly CollectionName[], isEnabled: boolean): void {
  const account = useAccount();
  const { lifecycle } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const timer = setInterval(() => {
        if (lifecycle.getState() === 'active') void account.syncNow(collections);
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [account, collections, isEnabled, lifecycle]),
  );
}

export function useVoiceCheckInPolling(): void {
  usePolling(CHECK_IN_COLLECTIONS, useVoiceLink().isLinked);
}
