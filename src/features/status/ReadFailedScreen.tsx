import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/layout';
import { Button, Dialog, EmptyState } from '@/components/ui';
import { useRequest } from '@/hooks';
import { useSessionManager } from '@/store';

/** Shown when the launch cannot read storage. Nothing is overwritten unless the user asks for a repair. */
export function ReadFailedScreen(): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);
  const repair = useRequest(async () => {
    setIsConfirming(false);
    await sessionManager.repairStorage();
  });

  return (
    <MessageScreen
      actions={
        <Button
          label={t('common:retry')}
          isLoading={repair.isPending}
          onPress={() => sessionManager.start()}
        />
      }
      footnote={
        <Button
          isCompact
          variant="plain"
          label={t('startup.repair')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <EmptyState
        icon="cloudy-outline"
        palette="sky"
        title={t('startup.readFailedTitle')}
        message={t('startup.readFailedMessage')}
      />
      {isConfirming && (
        <Dialog
          title={t('startup.repairTitle')}
          message={t('startup.repairMessage')}
          actions={[{ label: t('startup.repairConfirm'), onPress: () => repair.run() }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </MessageScreen>
  );
}
