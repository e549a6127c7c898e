import type { ReactElement, ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

/**
 * Fills the rest of the screen, and ends above the keyboard or the home bar. It measures nothing:
 * `KeyboardAvoidingView` keeps a wrong `automaticOffset` if it is laid out before it is in the window.
 */
export function KeyboardPaddedView({ children }: { children: ReactNode }): ReactElement {
  const minPadding = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const keyboardGap = spacing.sm;
  // `height` is the keyboard's translation, which is negative while it is open.
  const { height } = useReanimatedKeyboardAnimation();
  const paddingStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(minPadding, keyboardGap - height.value),
  }));
  return (
    <Animated.View
      style={[
        { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
        paddingStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
