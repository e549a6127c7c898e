import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Card, HStack, Icon, Text, VStack } from '@/components/ui';
import { useAppSelector } from '@/store';
import { ON_ARTWORK_COLOR, useIsLargeText } from '@/theme';

/** Says whether the account has everything that is on this phone. */
export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation('status');
  const isLargeText = useIsLargeText();
  const pendingCount = useAppSelector((state) => state.account.pendingOperationCount);
  const isSynced = pendingCount === 0;
  return (
    <Card>
      <HStack gap="md">
        <VStack fill gap="xs">
          <Text variant="quote">
            {isSynced ? t('backup.syncedTitle') : t('backup.pendingTitle')}
          </Text>
          <Text variant="caption" tone="secondary">
            {isSynced
              ? t('backup.syncedMessage')
              : t('backup.pendingMessage', { count: pendingCount })}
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
