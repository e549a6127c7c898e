import type { ReactElement } from 'react';
import { createStyleHook, radii, sizes, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** Tints the button. Without it, the button is a frosted circle for headers. */
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, tone ? { backgroundColor: colors[tone].tint } : styles.frosted, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  frosted: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
}));
