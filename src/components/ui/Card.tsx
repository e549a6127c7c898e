import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, radii, spacing } from '@/theme';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  title?: string;
  /** A caption that continues the title. */
  titleSuffix?: string;
  subtitle?: string;
  /** Shown opposite the title. A string is set as a caption. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function Card({
  title,
  titleSuffix,
  subtitle,
  accessory,
  onPress,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <HStack justify="space-between" gap="sm" wrap>
          <Text variant="heading" role="heading">
            {title}
            {titleSuffix !== undefined && (
              <Text variant="caption" tone="secondary">{` ${titleSuffix}`}</Text>
            )}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="caption" tone="secondary">
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </HStack>
      )}
      {subtitle !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]} {...props}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    // Android draws `elevation` through a translucent card.
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  subtitle: { marginTop: 2 - spacing.md },
}));
