import { useEffect, useLayoutEffect, useRef } from 'react';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { useAppSelector } from '@/store';
import { cancelAllReminders, releasePushToken } from './reminderScheduler';

/** Stops the notifications of an account that is no longer signed in. It is mounted in every phase. */
export function ReminderCleanup(): null {
  const services = useServices();
  const uid = useAppSelector((state) => state.session.uid);
  const isSignedOut = useAppSelector((state) => state.session.status === 'signedOut');
  const isSessionKnown = isSignedOut || uid !== null;
  const previousUid = useRef(uid);

  // A layout effect, so that the cancellation precedes the next account's scheduling.
  useLayoutEffect(() => {
    const hasAccountChanged = previousUid.current !== null && previousUid.current !== uid;
    previousUid.current = uid;
    if (isSignedOut || hasAccountChanged) void cancelAllReminders(services);
  }, [isSignedOut, services, uid]);

  useEffect(() => {
    if (!isSessionKnown) return;
    return services.network.observeOnline((isOnline) => {
      if (isOnline) void releasePushToken(services, uid);
    });
  }, [isSessionKnown, services, uid]);

  useLifecycle((state) => {
    if (isSessionKnown && state === 'active') void releasePushToken(services, uid);
  });

  return null;
}
