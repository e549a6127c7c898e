import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, HStack, Icon, Text } from '@/components/ui';
import { radii, spacing, useTheme, type Tone } from '@/theme';

interface AgendaCardProps {
  title: string;
  /** The rank in the target hierarchy. Without it, the card has a check mark. */
  rankNumber?: number;
  tone: Tone;
  children: ReactNode;
}

export function AgendaCard({ title, rankNumber, tone, children }: AgendaCardProps): ReactElement {
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <Card style={styles.card}>
      <HStack gap="sm">
        <View aria-hidden style={[styles.marker, { backgroundColor }]}>
          {rankNumber === undefined ? (
            <Icon name="checkmark" tone={tone} size={14} />
          ) : (
            <Text variant="caption" font="semibold" tone={tone} maxScale={1.3}>
              {rankNumber}
            </Text>
          )}
        </View>
        <Text variant="overline" tone="secondary" role="heading">
          {title}
        </Text>
      </HStack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  marker: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
