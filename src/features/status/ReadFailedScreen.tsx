import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useSessionManager } from '@/store';
import { RepairStorageDialog } from './RepairStorageDialog';

/** Shown when the launch cannot read storage. Nothing is overwritten unless the user asks for a repair. */
export function ReadFailedScreen(): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <MessageScreen
      actions={<Button label={t('common:retry')} onPress={() => sessionManager.start()} />}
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
      {isConfirming && <RepairStorageDialog onClose={() => setIsConfirming(false)} />}
    </MessageScreen>
  );
}
