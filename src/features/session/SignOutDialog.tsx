import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, SwitchRow } from '@/components/ui';
import { useHasPersonalCrisisContent } from '@/features/crisis';
import { useServices } from '@/services';
import { useAppSelector, useSessionManager } from '@/store';
import { endSession } from './endSession';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const sessionManager = useSessionManager();
  const hasCrisisContent = useHasPersonalCrisisContent();
  const hasUnsyncedEdits = useAppSelector((state) => state.account.pendingOperationCount > 0);
  const isLockEnabled = useAppSelector((state) => state.session.isLockEnabled);
  // Someone who locks the app has said that others use this phone.
  const [keepsCrisisCopy, setKeepsCrisisCopy] = useState(!isLockEnabled);

  return (
    <ConfirmDialog
      title={t('signOut.title')}
      message={hasUnsyncedEdits ? t('signOut.unsyncedMessage') : t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      tone="neutral"
      onConfirm={() => endSession(services, sessionManager, { reason: 'signOut', keepsCrisisCopy })}
      onClose={onClose}
    >
      {hasCrisisContent && (
        <SwitchRow
          title={t('signOut.keepCrisisCopy')}
          subtitle={t('signOut.keepCrisisCopyHint')}
          isOn={keepsCrisisCopy}
          onChange={setKeepsCrisisCopy}
        />
      )}
    </ConfirmDialog>
  );
}
