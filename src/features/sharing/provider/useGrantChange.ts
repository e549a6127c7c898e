import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useRequest, type Request } from '@/hooks';
import { BackendError } from '@/services';
import { useAccount, useIsOnline } from '@/store';

const AFFECTED_COLLECTIONS = ['shareGrants', 'assessmentAssignments', 'entitlements'] as const;

/** Changes a grant on the server, then pulls it. Nothing is queued or shown early. */
export function useGrantChange<Parameters extends unknown[]>(
  sendChange: (...parameters: Parameters) => Promise<unknown>,
): Request<Parameters> {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const isOnline = useIsOnline();
  const showToast = useToast();

  return useRequest(async (...parameters: Parameters) => {
    if (!isOnline) throw new BackendError('offline');
    try {
      await sendChange(...parameters);
    } catch (error) {
      // The response may be all that was lost, or this phone's grant may be stale.
      void account.syncNow(AFFECTED_COLLECTIONS);
      throw error;
    }
    if (!(await account.syncNow(AFFECTED_COLLECTIONS)))
      showToast({ message: t('changeFailures.notRefreshed') });
  });
}
