import type { ShareGrant } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useServerChange } from '@/hooks';
import { useServices } from '@/services';
import { GRANT_COLLECTIONS } from '../useGrants';
import { describeChangeFailure } from './ChangeFailureDialog';

export function RevokeDialog({
  grant,
  onClose,
}: {
  grant: ShareGrant;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('sharing', {
    keyPrefix: grant.status === 'pending' ? 'revoke.invite' : 'revoke.grant',
  });
  const { backend } = useServices();
  const sendChange = useServerChange(GRANT_COLLECTIONS);

  return (
    <ConfirmDialog
      title={t('title')}
      message={t('message', { name: grant.providerName })}
      confirmLabel={t('confirm')}
      describeError={describeChangeFailure}
      onConfirm={() =>
        sendChange(() => backend.callFunction('revokeGrant', { providerId: grant.providerId }))
      }
      closeLabel={t('keep')}
      onClose={onClose}
    />
  );
}
