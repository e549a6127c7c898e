import { findWritingDraftKind, type WritingDraftKind } from '@midpath/core';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Card, HStack, Icon, Text, VStack } from '@/components/ui';
import { i18n } from '@/i18n';
import { useAccount, useAppSelector } from '@/store';
import type { DraftRecord } from '@/sync';
import { ON_ARTWORK_COLOR, useIsLargeText } from '@/theme';

interface BackupStatus {
  name: 'pending' | 'unknown' | 'drafts' | 'synced';
  count?: number;
  /** Names the drafts by kind, so that the user can find them. */
  draftNames?: string;
}

function formatDraftNames(records: ReadonlyMap<string, DraftRecord>): string {
  const counts = new Map<WritingDraftKind, number>();
  for (const [key, { value }] of records) {
    const kind = findWritingDraftKind(key);
    if (kind && value) counts.set(kind, (counts.get(kind) ?? 0) + 1);
  }
  return Array.from(counts, ([kind, count]) =>
    i18n.t(`status:backup.draftNames.${kind}`, { count }),
  ).join(', ');
}

function useBackupStatus(): BackupStatus {
  const { drafts } = useAccount();
  const pendingCount = useAppSelector((state) => state.account.pendingOperationCount);
  const hasSyncError = useAppSelector((state) => state.account.hasSyncError);
  const draftNames = useSyncExternalStore(drafts.subscribe, () =>
    formatDraftNames(drafts.getState()),
  );
  if (pendingCount > 0) return { name: 'pending', count: pendingCount };
  if (hasSyncError) return { name: 'unknown' };
  return { name: draftNames === '' ? 'synced' : 'drafts', draftNames };
}

/** Says whether the account has everything that is on this phone. */
export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation('status');
  const isLargeText = useIsLargeText();
  const { name, ...values } = useBackupStatus();
  const isSynced = name === 'synced' || name === 'drafts';
  return (
    <Card>
      <HStack gap="md">
        <VStack fill gap="xs">
          <Text variant="quote">{t(`backup.${name}Title`)}</Text>
          <Text variant="caption" tone="secondary">
            {t(`backup.${name}Message`, values)}
          </Text>
        </VStack>
        {!isLargeText && (
          <Artwork size={76} palette={isSynced ? 'meadow' : 'sky'}>
            <Icon
              name={isSynced ? 'checkmark' : 'cloud-upload-outline'}
              size={26}
              color={ON_ARTWORK_COLOR}
            />
          </Artwork>
        )}
      </HStack>
    </Card>
  );
}
