import { useCallback, useEffect } from 'react';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { useAppSelector } from '@/store';

/** Removes expired export files, and all of them once signed out, which account deletion also causes. */
export function ExportCleanup(): null {
  const { documents, crashReporter } = useServices();
  const isSignedOut = useAppSelector((state) => state.session.status === 'signedOut');

  const removeFiles = useCallback(() => {
    const removal = isSignedOut ? documents.removeAllFiles() : documents.removeExpiredFiles();
    removal.catch(crashReporter.reportError);
  }, [isSignedOut, documents, crashReporter]);

  useEffect(removeFiles, [removeFiles]);
  useLifecycle(removeFiles);
  return null;
}
