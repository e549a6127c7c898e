import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice } from '@/components/ui';
import { useRequest } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { useAccount } from '@/store';

export function UnlinkDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('voice');
  const { backend } = useServices();
  const account = useAccount();
  const request = useRequest(async () => {
    await backend.callFunction('unlinkVoiceAssistants', null);
    await account.syncNow(['voiceLinks']);
    onClose();
  });

  return (
    <Dialog
      title={t('unlink.title')}
      message={t('unlink.message')}
      actions={[
        {
          label: t('unlink.confirm'),
          tone: 'danger',
          isLoading: request.isPending,
          onPress: () => request.run(),
        },
      ]}
      onClose={onClose}
    >
      {request.error && (
        <Notice
          tone="danger"
          title={t('unlink.failed')}
          message={getRequestErrorMessage(request.error)}
        />
      )}
    </Dialog>
  );
}
