import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useSessionManager } from '@/store';

export function RepairStorageDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('status');
  const sessionManager = useSessionManager();
  return (
    <ConfirmDialog
      title={t('repair.title')}
      message={t('repair.message')}
      confirmLabel={t('repair.confirm')}
      tone="neutral"
      onConfirm={() => sessionManager.repairStorage()}
      onClose={onClose}
    />
  );
}
