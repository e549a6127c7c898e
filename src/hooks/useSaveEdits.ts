import { UnsupportedRowError, type RowEdit } from '@midpath/core';
import { useCallback } from 'react';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import { useAccount } from '@/store';
import { useToast } from './useToast';

/** Returns a function that saves `edits`, or tells the user why it could not. On false, keep the form open. */
export function useSaveEdits(): (edits: readonly RowEdit[]) => Promise<boolean> {
  const account = useAccount();
  const { crashReporter } = useServices();
  const showToast = useToast();
  return useCallback(
    async (edits) => {
      try {
        const isSaved = await account.saveEdits(edits);
        if (!isSaved) showToast({ message: i18n.t('saveFailed') });
        return isSaved;
      } catch (error) {
        const needsUpdate = error instanceof UnsupportedRowError;
        if (!needsUpdate) crashReporter.reportError(error);
        showToast({ message: i18n.t(needsUpdate ? 'update.editRejected' : 'saveRejected') });
        return false;
      }
    },
    [account, crashReporter, showToast],
  );
}
