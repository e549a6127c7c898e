import type { CollectionName } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/services';
import { useAccount } from '@/store';

/**
 * Pulls `collections` when the screen gains focus, and when the app returns to the foreground on it.
 * Returns the pull, for pull-to-refresh. `collections` must be a constant.
 */
export function useRefresh(collections: readonly CollectionName[]): () => Promise<boolean> {
  const account = useAccount();
  const { lifecycle } = useServices();
  const pullRows = useCallback(() => account.syncNow(collections), [account, collections]);
  useFocusEffect(
    useCallback(() => {
      account.refreshCollections(collections);
      return lifecycle.observeState((state) => state === 'active' && void pullRows());
    }, [account, collections, lifecycle, pullRows]),
  );
  return pullRows;
}

/** Pulls `collections` every `intervalMs` while the screen is focused and the app is active. Null stops it. */
export function usePolling(
  collections: readonly CollectionName[],
  intervalMs: number | null,
): void {
  const account = useAccount();
  const { lifecycle } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (intervalMs === null) return;
      const timer = setInterval(() => {
        if (lifecycle.getState() === 'active') void account.syncNow(collections);
      }, intervalMs);
      return () => clearInterval(timer);
    }, [account, collections, intervalMs, lifecycle]),
  );
}
