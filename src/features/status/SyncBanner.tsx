import { ALL_DATES } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, Notice, Text, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { formatDate } from '@/i18n';
import { useAccount, useAppSelector, useIsOnline, useRows, type RootState } from '@/store';
import { radii, spacing, useTheme } from '@/theme';
import { DamagedStorageNotice } from './DamagedStorageNotice';
import { ExcessItemsNotice, isExcessItem } from './ExcessItemsNotice';
import { RefusedWritesNotice } from './RefusedWritesNotice';
import { UnmergedTextNotice } from './UnmergedTextNotice';

/** Returns the date back to which every collection is restored, or undefined once the restore is complete. */
function selectRestoreBoundary(state: RootState): string | undefined {
  return Object.values(state.account.restoredFromDates)
    .filter((date) => date !== ALL_DATES.startDate)
    .sort()
    .pop();
}

/** The most urgent storage or sync state. It sits above the tab bar, where appearing moves no control. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['status', 'common']);
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasSaveFailed = useAppSelector((state) => state.account.saveStatus === 'failed');
  const hasDamagedStorage = useAppSelector((state) => state.account.hasDamagedStorage);
  const refusedOperations = useAppSelector((state) => state.account.refusedOperations);
  const isPushFailing = useAppSelector(
    (state) => state.account.hasSyncError && state.account.pendingOperationCount > 0,
  );
  const restoreBoundary = useAppSelector(selectRestoreBoundary);
  const unmergedRows = useRows('unmergedTexts');
  const unmergedText = unmergedRows.find((row) => !isExcessItem(row));
  const excessItems = unmergedRows.filter(isExcessItem);

  if (hasSaveFailed) {
    return (
      <Notice
        isBanner
        tone="danger"
        title={t('saveFailed.title')}
        message={t('saveFailed.message')}
        actions={[{ label: t('common:retry'), onPress: () => account.retrySave() }]}
      />
    );
  }
  if (hasDamagedStorage) return <DamagedStorageNotice />;
  if (refusedOperations.length > 0) return <RefusedWritesNotice operations={refusedOperations} />;
  if (unmergedText) return <UnmergedTextNotice key={unmergedText.id} row={unmergedText} />;
  if (excessItems.length > 0) return <ExcessItemsNotice rows={excessItems} />;
  if (!isOnline) return <StatusLine icon="cloud-offline-outline" message={t('offline')} />;
  if (isPushFailing) return <StatusLine icon="cloud-offline-outline" message={t('unreachable')} />;
  if (restoreBoundary)
    return (
      <StatusLine
        isProgress
        icon="cloud-download-outline"
        message={t('restoring', { month: formatDate(restoreBoundary, 'monthYear') })}
      />
    );
  return null;
}

interface StatusLineProps {
  icon: IconName;
  message: string;
  /** Its message changes too often to announce. */
  isProgress?: boolean;
}

function StatusLine({ icon, message, isProgress = false }: StatusLineProps): ReactElement {
  const backgroundColor = useTheme().colors.track;
  useAnnouncement(isProgress ? undefined : message);
  return (
    <HStack
      justify="center"
      gap="sm"
      style={{
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
        backgroundColor,
      }}
    >
      <Icon name={icon} size={16} />
      <Text variant="caption" maxScale={1.4}>
        {message}
      </Text>
    </HStack>
  );
}
