import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Notice, SwitchRow } from '@/components/ui';
import { removeCrisisCopy, useHasPersonalCrisisContent } from '@/features/crisis';
import { cancelAllReminders } from '@/features/reminders';
import { useRequest } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { useAppSelector, useSessionManager } from '@/store';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="card"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const sessionManager = useSessionManager();
  const hasCrisisContent = useHasPersonalCrisisContent();
  const hasUnsyncedEdits = useAppSelector((state) => state.account.pendingOperationCount > 0);
  const isLockEnabled = useAppSelector((state) => state.session.isLockEnabled);
  // Someone who locks the app has said that others use this phone.
  const [keepsCrisisCopy, setKeepsCrisisCopy] = useState(!isLockEnabled);

  const signOut = useRequest(async () => {
    await cancelAllReminders(services);
    // The copy goes first, so that a failure or a kill cannot leave it readable while signed out.
    if (!keepsCrisisCopy) await removeCrisisCopy(services);
    await sessionManager.signOut();
    // A pull in between can have written it again.
    if (!keepsCrisisCopy) await removeCrisisCopy(services);
  });

  return (
    <Dialog
      title={t('signOut.title')}
      message={hasUnsyncedEdits ? t('signOut.unsyncedMessage') : t('signOut.message')}
      actions={[
        { label: t('signOut.confirm'), isLoading: signOut.isPending, onPress: () => signOut.run() },
      ]}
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
      {signOut.error && <Notice tone="danger" message={getRequestErrorMessage(signOut.error)} />}
    </Dialog>
  );
}
