import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useRequest } from '@/hooks';
import { useAccount, useAppSelector, useSessionManager } from '@/store';
import { LoadingScreen } from './LoadingScreen';

/** Shown after sign-in until the account's configuration is on this phone. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  const account = useAccount();
  const sessionManager = useSessionManager();
  const isBlocked = useAppSelector(
    (state) => !state.account.isOnline || state.account.hasSyncError,
  );
  const retry = useRequest(() => account.syncNow());
  const signOut = useRequest(() => sessionManager.signOut());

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
          onPress={() => signOut.run()}
        />
      }
    >
      <EmptyState
        icon="cloud-offline-outline"
        palette="sky"
        title={t('startup.offlineTitle')}
        message={t('startup.offlineMessage')}
      />
    </MessageScreen>
  );
}
