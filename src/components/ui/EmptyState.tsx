import { memo, type ReactElement } from 'react';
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
export const EmptyState = memo(function EmptyState({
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
});
