import { useEffect } from 'react';
import { useToast } from '@/hooks';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import { useAppSelector, useAppStore, useSessionManager } from '@/store';
import { endSession } from './endSession';
import { isDeletionConfirmed } from './isDeletionConfirmed';

/** Once the server refuses an account or its sign-in ends, erases it from this phone if it was deleted. */
export function DeletedAccountCleanup(): null {
  const services = useServices();
  const store = useAppStore();
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const uid = useAppSelector(({ session, account }) =>
    session.status === 'signedOut' || account.isAccessRefused ? session.lastUid : null,
  );

  useEffect(() => {
    if (uid === null) return;
    const eraseIfDeleted = async (): Promise<void> => {
      if (!(await isDeletionConfirmed(services, uid))) return;
      if (store.getState().session.lastUid !== uid) return;
      await endSession(services, sessionManager, { reason: 'accountDeleted', uid });
      showToast({ message: i18n.t('account:deletion.done') });
    };

    // After a failed request, the next reconnection or return to the app asks again.
    const subscriptions = [
      services.network.observeOnline((isOnline) => isOnline && void eraseIfDeleted()),
      services.lifecycle.observeState((state) => state === 'active' && void eraseIfDeleted()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services, sessionManager, showToast, store, uid]);
  return null;
}
