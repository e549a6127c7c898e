import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, HStack, Icon, Text, Touchable, useIsRowStacked, VStack } from '@/components/ui';
import { sizes, spacing, type Tone } from '@/theme';
import type { AgendaText } from './agendaText';

interface AgendaRowProps {
  text: AgendaText;
  /** False for a line that only reports a figure. */
  isEmphasized?: boolean;
  /** Replaces the chevron. */
  badge?: { label: string; tone: Tone };
  onPress: () => void;
}

export function AgendaRow({
  text,
  isEmphasized = true,
  badge,
  onPress,
}: AgendaRowProps): ReactElement {
  const { title, actedText, details } = text;
  const isStacked = useIsRowStacked();
  return (
    <Touchable
      aria-label={[title, actedText, details, badge?.label].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      <VStack fill>
        <Text variant={isEmphasized ? 'heading' : 'body'}>{title}</Text>
        <Text variant="caption" tone="secondary">
          {actedText !== undefined && (
            <Text variant="caption" font="semibold">{`${actedText} · `}</Text>
          )}
          {details}
        </Text>
        {badge && isStacked && (
          <HStack style={styles.stackedBadge}>
            <Badge {...badge} />
          </HStack>
        )}
      </VStack>
      {badge && !isStacked ? (
        <Badge {...badge} />
      ) : (
        <Icon name="chevron-forward" tone="secondary" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedBadge: { marginTop: spacing.xs },
});
