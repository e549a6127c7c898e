import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStyleHook, radii, sizes, spacing, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'filled' | 'tinted' | 'card' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** A 44-point button, for headers and cards. */
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  tone = 'neutral',
  icon,
  isCompact = false,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = {
    filled: colors[tone].fill,
    tinted: colors[tone].tint,
    card: colors.card,
    plain: undefined,
  }[variant];
  const color = variant === 'filled' ? colors[tone].onFill : colors[tone].text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'card' && styles.card,
        { backgroundColor },
        style,
      ]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        font="semibold"
        align="center"
        color={color}
        maxScale={1.6}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  card: { borderWidth: 1, borderColor: colors.cardBorder },
}));
