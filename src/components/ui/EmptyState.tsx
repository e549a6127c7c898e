import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ON_ARTWORK_COLOR, spacing, type ArtworkPalette } from '@/theme';
import { Artwork } from './Artwork';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  palette?: ArtworkPalette;
  action?: ButtonProps;
}

/** Artwork, one sentence and one action. */
export function EmptyState({
  icon,
  title,
  message,
  palette,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <VStack
      align="center"
      gap="sm"
      style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xl }}
    >
      <Artwork size={148} palette={palette}>
        <Icon name={icon} size={40} color={ON_ARTWORK_COLOR} />
      </Artwork>
      <Text variant="subtitle" role="heading" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {action && (
        <Button style={{ marginTop: spacing.md, paddingHorizontal: spacing.xxl }} {...action} />
      )}
    </VStack>
  );
}

/** What went wrong, and Retry. The default message is for a failed read of stored rows. */
export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="cloudy-outline"
      palette="sky"
      title={t('loadFailed.title')}
      message={message ?? t('loadFailed.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
