import type { MeditationTheme } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text, Touchable, VStack, type TextTone } from '@/components/ui';
import { createStyleHook, spacing, useIsLargeText } from '@/theme';
import { ThemeArtwork } from './ThemeArtwork';

const ARTWORK_SIZE = 52;

export interface MeditationCardProps {
  theme: MeditationTheme;
  title: string;
  subtitle: string;
  status?: { text: string; tone: TextTone };
  /** A control beside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** An item of a list of meditations, with the gap below it. */
export function MeditationCard({
  theme,
  title,
  subtitle,
  status,
  trailing,
  onPress,
}: MeditationCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <ThemeArtwork theme={theme} size={ARTWORK_SIZE} />}
      <VStack fill>
        <Text variant="heading" numberOfLines={isLargeText ? undefined : 3}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
        {status && (
          <Text variant="caption" font="medium" tone={status.tone}>
            {status.text}
          </Text>
        )}
      </VStack>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, status?.text].filter(Boolean).join(', ')}
          style={styles.content}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: spacing.sm,
    padding: 0,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
}));
