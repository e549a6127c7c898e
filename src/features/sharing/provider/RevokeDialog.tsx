import type { ShareGrant } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice } from '@/components/ui';
import { useServices } from '@/services';
import { describeChangeFailure } from './ChangeFailureDialog';
import { useGrantChange } from './useGrantChange';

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
  const { run, isPending, error } = useGrantChange(() =>
    backend.callFunction('revokeGrant', { providerId: grant.providerId }),
  );

  async function revokeGrant(): Promise<void> {
    if (await run()) onClose();
  }

  // A failure appears in the dialog, so it stays open until the request ends.
  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  return (
    <Dialog
      title={t('title')}
      message={t('message', { name: grant.providerName })}
      actions={[
        { label: t('confirm'), tone: 'danger', isLoading: isPending, onPress: revokeGrant },
      ]}
      closeLabel={t('keep')}
      onClose={closeUnlessPending}
    >
      {error && <Notice tone="danger" {...describeChangeFailure(error)} />}
    </Dialog>
  );
}
