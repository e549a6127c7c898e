import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '@/store';

/** Pulls the grants whenever the screen gains focus, since a provider can accept at any time. Returns the pull. */
export function useGrantRefresh(): () => Promise<boolean> {
  const account = useAccount();
  const pullGrants = useCallback(() => account.syncNow(['shareGrants', 'entitlements']), [account]);
  useFocusEffect(useCallback(() => void pullGrants(), [pullGrants]));
  return pullGrants;
}
