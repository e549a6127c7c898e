import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '@/store';

const POLL_INTERVAL_MS = 10_000;

/** Pulls the grants whenever the screen gains focus, since a provider can accept at any time. Returns the pull. */
export function useGrantRefresh(): () => Promise<boolean> {
  const account = useAccount();
  const pullGrants = useCallback(() => account.syncNow(['shareGrants', 'entitlements']), [account]);
  useFocusEffect(useCallback(() => void pullGrants(), [pullGrants]));
  return pullGrants;
}

/** Keeps pulling the grants while the screen has focus, for a provider who accepts during a session. */
export function useGrantPolling(): void {
  const account = useAccount();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => void account.syncNow(['shareGrants']), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [account]),
  );
}
