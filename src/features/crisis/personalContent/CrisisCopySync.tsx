import { useEffect } from 'react';
import { useServices } from '@/services';
import { useAppSelector, useAppStore } from '@/store';
import { removeOtherCrisisCopies, writeCrisisCopy } from './crisisCopy';
import { useAccountContent } from './useAccountContent';

/** Keeps the device copy equal to the open account's items and safety plan. */
export function CrisisCopySync(): null {
  const services = useServices();
  const store = useAppStore();
  const uid = useAppSelector((state) => state.session.uid);
  const content = useAccountContent();

  useEffect(() => {
    if (uid !== null)
      removeOtherCrisisCopies(services, uid).catch(services.crashReporter.reportError);
  }, [services, uid]);

  useEffect(() => {
    // An effect can run after its session has ended, and must not undo `removeCrisisCopy`.
    if (uid === null || uid !== store.getState().session.uid || !content) return;
    writeCrisisCopy(services, uid, content).catch(services.crashReporter.reportError);
  }, [content, services, store, uid]);

  return null;
}
