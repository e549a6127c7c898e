import type { CollectionName } from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { BackendError } from '@/services';
import { useAccount, useIsOnline } from '@/store';
import { useToast } from './useToast';

type SendServerChange = <Response>(sendRequest: () => Promise<Response>) => Promise<Response>;

/**
 * Returns a function that sends a change which only the server can make, then pulls `collections`.
 * Nothing is queued or shown early. It rejects with the request's error, or with reason `offline`.
 */
export function useServerChange(collections: readonly CollectionName[]): SendServerChange {
  const { t } = useTranslation('common');
  const account = useAccount();
  const isOnline = useIsOnline();
  const showToast = useToast();
  return async (sendRequest) => {
    if (!isOnline) throw new BackendError('offline');
    const response = await sendRequest().catch((error: unknown) => {
      // The response may be all that was lost, or this phone's rows may be stale.
      void account.syncNow(collections);
      throw error;
    });
    if (!(await account.syncNow(collections))) showToast({ message: t('notRefreshed') });
    return response;
  };
}
