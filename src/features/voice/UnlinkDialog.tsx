import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useServerChange } from '@/hooks';
import { useServices } from '@/services';
import { LINK_COLLECTIONS } from './useVoiceLink';

export function UnlinkDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('voice');
  const { backend } = useServices();
  const sendChange = useServerChange(LINK_COLLECTIONS);

  return (
    <ConfirmDialog
      title={t('unlink.title')}
      message={t('unlink.message')}
      confirmLabel={t('unlink.confirm')}
      describeError={() => ({ title: t('unlink.failed') })}
      onConfirm={() => sendChange(() => backend.callFunction('unlinkVoiceAssistants', null))}
      onClose={onClose}
    />
  );
}
