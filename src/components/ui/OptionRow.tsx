import type { ReactElement, ReactNode } from 'react';
import { createStyleHook, radii, sizes, spacing, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionRowProps extends TouchableProps {
  label: string;
  description?: string;
  /** A short marker before the label, such as a rating. */
  prefix?: string;
  isSelected: boolean;
  tone?: Tone;
  /** A larger frosted option, for use directly on a screen's background. */
  isCard?: boolean;
  /** Replaces the check mark. */
  trailing?: ReactNode;
}

/** One full-width choice. Its role is `radio`; pass `checkbox` for a multiple choice. */
export function OptionRow({
  label,
  description,
  prefix,
  isSelected,
  tone = 'info',
  isCard = false,
  trailing,
  style,
  ...props
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const textTone = isSelected ? tone : 'neutral';
  const emptyMark = isCard && <Icon name="ellipse-outline" size={22} tone="secondary" />;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[prefix, label, description].filter(Boolean).join(', ')}
      style={[
        styles.option,
        isCard && styles.card,
        isSelected && { backgroundColor: colors[tone].tint, borderColor: colors[tone].text },
        style,
      ]}
      {...props}
    >
      {prefix !== undefined && (
        <Text font="semibold" tone={textTone} style={styles.prefix}>
          {prefix}
        </Text>
      )}
      <VStack fill>
        <Text
          variant={isCard ? 'heading' : 'body'}
          font={isCard ? undefined : 'medium'}
          tone={textTone}
        >
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </VStack>
      {trailing ??
        (isSelected ? <Icon name="checkmark-circle" size={22} tone={tone} /> : emptyMark)}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  prefix: { minWidth: spacing.md, flexShrink: 0 },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
