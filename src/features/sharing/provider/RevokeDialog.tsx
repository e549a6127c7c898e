import { listEnabledScopes, type ShareGrant } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useServices } from '@/services';
import { describeChangeFailure } from '../changes/ChangeFailureDialog';
import { useGrantChange } from '../changes/useGrantChange';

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
  const sendChange = useGrantChange();

  return (
    <ConfirmDialog
      title={t('title')}
      message={t('message', { name: grant.providerName })}
      confirmLabel={t('confirm')}
      describeError={describeChangeFailure}
      onConfirm={() =>
        sendChange({ ...grant, settingNames: listEnabledScopes(grant) }, () =>
          backend.callFunction('revokeGrant', { providerId: grant.providerId }),
        )
      }
      closeLabel={t('keep')}
      onClose={onClose}
    />
  );
}
