import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, ConfirmDialog, ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation, useRequest, useToast } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { useAccount, useSessionManager } from '@/store';
import { deleteAccount } from './deleteAccount';
import { ExportDataRow } from './ExportDataRow';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const services = useServices();
  const sessionManager = useSessionManager();
  const { uid } = useAccount();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useRequest(() => deleteAccount(services, sessionManager, uid));

  async function runDeletion(): Promise<void> {
    if (await deletion.run()) return showToast({ message: t('deletion.done') });
    if (navigation.isFocused()) return;
    showToast({
      message: t('deletion.failedToast'),
      action: { label: t('deletion.reopen'), onPress: () => navigation.navigate('DeleteAccount') },
    });
  }

  return (
    <StackScreen
      title={t('deletion.title')}
      subtitle={t('deletion.subtitle')}
      footer={
        deletion.error && (
          <Notice
            tone="danger"
            title={t('deletion.failedTitle')}
            message={t('deletion.failedMessage', {
              reason: getRequestErrorMessage(deletion.error),
            })}
          />
        )
      }
    >
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('deletion.providers.title')}
          subtitle={t('deletion.providers.subtitle')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deletion.entries.title')}
          subtitle={t('deletion.entries.subtitle')}
        />
        <ListRow
          icon="card-outline"
          tone="accent"
          title={t('deletion.billing.title')}
          subtitle={t('deletion.billing.subtitle')}
        />
      </RowGroup>
      <SectionHeader title={t('deletion.exportFirst')} />
      <RowGroup>
        <ExportDataRow />
      </RowGroup>
      <Button
        variant="tinted"
        tone="danger"
        label={t('deletion.action')}
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          onConfirm={() => void runDeletion()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
