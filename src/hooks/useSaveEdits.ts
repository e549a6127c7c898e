import type { RowEdit } from '@midpath/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useAccount } from '@/store';

/** Returns `Account.saveEdits`, which here also tells the user when storage fails. On false, keep the form open. */
export function useSaveEdits(): (edits: readonly RowEdit[]) => Promise<boolean> {
  const { t } = useTranslation('common');
  const account = useAccount();
  const showToast = useToast();
  return useCallback(
    async (edits) => {
      const isSaved = await account.saveEdits(edits);
      if (!isSaved) showToast({ message: t('saveFailed') });
      return isSaved;
    },
    [account, showToast, t],
  );
}
