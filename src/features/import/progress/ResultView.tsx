import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, EmptyState, ListRow, RowGroup, VStack } from '@/components/ui';
import { useAnnouncement, useAppNavigation } from '@/hooks';
import { useAppSelector, type RootState } from '@/store';
import { getCountValues } from '../getCountValues';
import { UNDO_RETENTION_DAY_COUNT } from '../job/ImportJob';
import type { ImportRecord } from '../job/ImportStorage';
import { UndoImportButton } from './UndoImportButton';

const BACKUP_ICONS = {
  done: 'cloud-done-outline',
  sending: 'cloud-upload-outline',
  waiting: 'cloud-offline-outline',
} as const;

function selectBackupState({ account }: RootState): keyof typeof BACKUP_ICONS {
  if (account.pendingOperationCount === 0) return 'done';
  return account.isOnline && !account.hasSyncError ? 'sending' : 'waiting';
}

export function ResultView({ record }: { record: ImportRecord }): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const navigation = useAppNavigation();
  const backupState = useAppSelector(selectBackupState);
  useAnnouncement(t('result.title'));
  return (
    <StackScreen footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}>
      <VStack fill justify="center" gap="md">
        <EmptyState
          icon="checkmark"
          palette="meadow"
          title={t('result.title')}
          message={t('result.message', getCountValues(record.cardCount))}
        />
        <RowGroup>
          <ListRow
            icon={BACKUP_ICONS[backupState]}
            tone={backupState === 'done' ? 'success' : 'info'}
            title={t(`result.backup.${backupState}.title`)}
            subtitle={t(`result.backup.${backupState}.subtitle`)}
          />
          <ListRow
            icon="time-outline"
            title={t('result.undoTitle')}
            subtitle={t('undo.period', { dayCount: UNDO_RETENTION_DAY_COUNT })}
          />
        </RowGroup>
        <UndoImportButton record={record} />
      </VStack>
    </StackScreen>
  );
}
