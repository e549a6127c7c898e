import { useEffect } from 'react';
import { usePinnedWorksheets } from '@/features/worksheets';
import { useServices, type Services } from '@/services';
import { useAppSelector, useAppStore } from '@/store';
import { removeOtherCrisisCopies, writeCrisisCopy, writePinnedEntriesCopy } from './crisisCopy';
import { useAccountContent } from './useAccountContent';

/** Writes each new `value` for the open account. An undefined one leaves the stored copy as it is. */
function useCopyWriter<Value>(
  value: Value | undefined,
  writeCopy: (services: Services, uid: string, value: Value) => Promise<void>,
): void {
  const services = useServices();
  const store = useAppStore();
  const uid = useAppSelector((state) => state.session.uid);

  useEffect(() => {
    // An effect can run after its session has ended, and must not undo `removeCrisisCopy`.
    if (uid === null || uid !== store.getState().session.uid || value === undefined) return;
    writeCopy(services, uid, value).catch(services.crashReporter.reportError);
  }, [services, store, uid, value, writeCopy]);
}

/** Keeps the device copy equal to the open account's items, safety plan and pinned worksheets. */
export function CrisisCopySync(): null {
  const services = useServices();
  const uid = useAppSelector((state) => state.session.uid);
  const rows = useAccountContent();
  const pinnedEntries = usePinnedWorksheets();

  useEffect(() => {
    if (uid !== null)
      removeOtherCrisisCopies(services, uid).catch(services.crashReporter.reportError);
  }, [services, uid]);
  useCopyWriter(rows, writeCrisisCopy);
  // Before the first sync, an account looks as if it had no pins.
  useCopyWriter(rows && pinnedEntries, writePinnedEntriesCopy);

  return null;
}
