import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, and dims while pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}
