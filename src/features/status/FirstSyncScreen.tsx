import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { SignOutDialog } from '@/features/session';
import { useRequest } from '@/hooks';
import { useAccount, useAppSelector } from '@/store';
import { LoadingScreen } from './LoadingScreen';

/** Shown after sign-in until the account's configuration is on this phone. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  const account = useAccount();
  const isBlocked = useAppSelector(
    (state) => !state.account.isOnline || state.account.hasSyncError,
  );
  const retry = useRequest(() => account.syncNow());
  const [isSigningOut, setIsSigningOut] = useState(false);

  if (!isBlocked) return <LoadingScreen />;
  return (
    <MessageScreen
      actions={
        <Button label={t('common:retry')} isLoading={retry.isPending} onPress={() => retry.run()} />
      }
      footnote={
        <Button
          isCompact
          variant="plain"
          label={t('startup.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      }
    >
      <EmptyState
        icon="cloud-offline-outline"
        palette="sky"
        title={t('startup.offlineTitle')}
        message={t('startup.offlineMessage')}
      />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </MessageScreen>
  );
}
