import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Card, HStack, Icon, Text, VStack } from '@/components/ui';
import { useAccount, useAppSelector } from '@/store';
import { ON_ARTWORK_COLOR, useIsLargeText } from '@/theme';

/** The user's unfinished writing is in the scopes that end so. Other keys hold a screen's state. */
const WRITING_KEY_PATTERN = /^\w+Drafts\//;

interface BackupStatus {
  name: 'pending' | 'unknown' | 'drafts' | 'synced';
  count: number;
}

function useBackupStatus(): BackupStatus {
  const { drafts } = useAccount();
  const pendingCount = useAppSelector((state) => state.account.pendingOperationCount);
  const hasSyncError = useAppSelector((state) => state.account.hasSyncError);
  const draftCount = useSyncExternalStore(
    drafts.subscribe,
    () =>
      [...drafts.getState()].filter(([key, { value }]) => value && WRITING_KEY_PATTERN.test(key))
        .length,
  );
  if (pendingCount > 0) return { name: 'pending', count: pendingCount };
  if (hasSyncError) return { name: 'unknown', count: 0 };
  return { name: draftCount > 0 ? 'drafts' : 'synced', count: draftCount };
}

/** Says whether the account has everything that is on this phone. */
export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation('status');
  const isLargeText = useIsLargeText();
  const { name, count } = useBackupStatus();
  const isSynced = name === 'synced' || name === 'drafts';
  return (
    <Card>
      <HStack gap="md">
        <VStack fill gap="xs">
          <Text variant="quote">{t(`backup.${name}Title`)}</Text>
          <Text variant="caption" tone="secondary">
            {t(`backup.${name}Message`, { count })}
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
