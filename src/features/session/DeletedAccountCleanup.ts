import { useEffect } from 'react';
import { useServices } from '@/services';
import { useAppSelector, useAppStore, useSessionManager } from '@/store';
import { endSession } from './endSession';

/** While signed out, erases the last account from this phone if it was deleted on another. */
export function DeletedAccountCleanup(): null {
  const services = useServices();
  const store = useAppStore();
  const sessionManager = useSessionManager();
  const uid = useAppSelector(({ session }) =>
    session.status === 'signedOut' ? session.lastUid : null,
  );

  useEffect(() => {
    if (uid === null) return;
    return services.network.observeOnline(async (isOnline) => {
      // After a failed request, the next launch or reconnection asks again.
      const isDeleted =
        isOnline &&
        (await services.backend.callFunction('isAccountDeleted', { uid }).catch(() => false));
      if (isDeleted && store.getState().session.lastUid === uid)
        await endSession(services, sessionManager, { reason: 'accountDeleted', uid });
    });
  }, [services, sessionManager, store, uid]);
  return null;
}
