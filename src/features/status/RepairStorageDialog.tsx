import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice } from '@/components/ui';
import { useRequest } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useSessionManager } from '@/store';

export function RepairStorageDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('status');
  const sessionManager = useSessionManager();
  const repair = useRequest(() => sessionManager.repairStorage());
  return (
    <Dialog
      title={t('repair.title')}
      message={t('repair.message')}
      actions={[
        { label: t('repair.confirm'), isLoading: repair.isPending, onPress: () => repair.run() },
      ]}
      onClose={onClose}
    >
      {repair.error && <Notice tone="danger" message={getRequestErrorMessage(repair.error)} />}
    </Dialog>
  );
}
