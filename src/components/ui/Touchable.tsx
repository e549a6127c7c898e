import { useRef, type ReactElement, type RefObject } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTapGuard } from './useTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts every tap of a quick series, as a stepper must. */
  isRepeatable?: boolean;
}

let lastPressedControl: RefObject<View | null> | undefined;

/** The control to which a sheet or dialog returns the screen reader's focus. */
export function getLastPressedControl(): RefObject<View | null> | undefined {
  return lastPressedControl;
}

/** The base of every control. It has a role, dims while pressed or disabled, and takes a double tap as one. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  isRepeatable = false,
  onPressIn,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const control = useRef<View>(null);
  const { recordTouch, acceptPress } = useTapGuard(isRepeatable);

  function handlePressIn(event: GestureResponderEvent): void {
    recordTouch(event);
    onPressIn?.(event);
  }

  function handlePress(event: GestureResponderEvent): void {
    if (!acceptPress()) return;
    lastPressedControl = control;
    onPress?.(event);
  }

  return (
    <Pressable
      ref={control}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
      onPressIn={handlePressIn}
      onPress={handlePress}
      {...props}
    />
  );
}
