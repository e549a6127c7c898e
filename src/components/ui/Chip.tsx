import type { ReactElement } from 'react';
import { createStyleHook, radii, sizes, spacing, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** A bold suffix, such as a rating. */
  value?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** A selected chip is filled when neutral, and tinted otherwise. */
  tone?: Tone;
}

export function Chip({
  label,
  value,
  icon,
  isSelected = false,
  tone = 'neutral',
  role = 'button',
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const palette = useTheme().colors[isSelected ? tone : 'neutral'];
  const isFilled = isSelected && tone === 'neutral';
  const color = isFilled ? palette.onFill : palette.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, { backgroundColor: isFilled ? palette.fill : palette.tint }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="label" font="bold" color={color} style={styles.value}>
          {value}
        </Text>
      )}
    </Touchable>
  );
}

const JUSTIFIED_CHIP_STYLE = { flexGrow: 1, paddingHorizontal: spacing.sm - 1 };

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; accessibleName?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Fits the chips to the row's width. */
  isJustified?: boolean;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isJustified = false,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <HStack role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          aria-label={option.accessibleName ?? option.label}
          icon={option.icon}
          style={isJustified && JUSTIFIED_CHIP_STYLE}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HStack>
  );
}

const useStyles = createStyleHook(() => ({
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  value: { flexShrink: 0 },
}));
