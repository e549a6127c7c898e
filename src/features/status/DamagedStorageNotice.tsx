import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { RepairStorageDialog } from './RepairStorageDialog';

export function DamagedStorageNotice(): ReactElement {
  const { t } = useTranslation('status');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        isBanner
        tone="accent"
        title={t('damaged.title')}
        message={t('damaged.message')}
        actions={[{ label: t('damaged.repair'), onPress: () => setIsConfirming(true) }]}
      />
      {isConfirming && <RepairStorageDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
