import type { ShareGrant, ShareScope } from '@midpath/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackendError, useServices } from '@/services';
import { useAccount, useAppSelector, useIsOnline } from '@/store';
import type { Account } from '@/sync';

export type SendStatus =
  { state: 'checking' | 'unknown' } | { state: 'known'; unsentScopes: ShareScope[] };

/** The server works on its own rows, so queued edits must reach it first. */
export async function pushQueuedEdits(account: Account): Promise<void> {
  if (!(await account.syncNow([]))) throw new BackendError('unreachable');
}

/** Asks the server, because a check-in, another phone or a deletion can each outdate the provider's copy. */
export function useSendStatus({ providerId, updatedAt }: ShareGrant): SendStatus {
  const account = useAccount();
  const { backend } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasQueuedEdits = useAppSelector((state) => state.account.pendingOperationCount > 0);
  const [status, setStatus] = useState<SendStatus>({ state: 'checking' });

  useEffect(() => {
    setStatus({ state: 'checking' });
    if (!isFocused) return;
    let isCurrent = true;
    pushQueuedEdits(account)
      .then(() => backend.callFunction('listUnsentScopes', { providerId }))
      .then(
        (unsentScopes) => isCurrent && setStatus({ state: 'known', unsentScopes }),
        () => isCurrent && setStatus({ state: 'unknown' }),
      );
    return () => {
      isCurrent = false;
    };
  }, [account, backend, hasQueuedEdits, isFocused, isOnline, providerId, updatedAt]);
  return status;
}
