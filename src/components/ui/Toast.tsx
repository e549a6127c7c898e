import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, useAppNavigation, type ToastOptions } from '@/hooks';
import { createStyleHook, radii, sizes, spacing, useTheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useEnterAnimation } from './useEnterAnimation';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Sets the height of the bottom bar with `id`, or removes it if `height` is null. */
const BarHeightContext = createContext<(id: string, height: number | null) => void>(
  () => undefined,
);

/** Returns a function that keeps toasts `height` above the window's bottom while the screen has focus. */
export function useToastOffset(): (height: number) => void {
  const id = useId();
  const navigation = useAppNavigation();
  const setBarHeight = useContext(BarHeightContext);
  const height = useRef(0);
  useFocusEffect(
    useCallback(() => {
      setBarHeight(id, height.current);
      return () => setBarHeight(id, null);
    }, [id, setBarHeight]),
  );
  return (newHeight) => {
    height.current = newHeight;
    if (navigation.isFocused()) setBarHeight(id, newHeight);
  };
}

/** Returns the `onLayout` of a bar at the bottom of the screen. Toasts appear above it while its screen has focus. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const setToastOffset = useToastOffset();
  return ({ nativeEvent }) => setToastOffset(nativeEvent.layout.height);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [barHeights, setBarHeights] = useState<Record<string, number>>({});
  const setBarHeight = useCallback((id: string, height: number | null) => {
    setBarHeights(({ [id]: previousHeight, ...otherHeights }) =>
      height === null ? otherHeights : { ...otherHeights, [id]: height },
    );
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <BarHeightContext value={setBarHeight}>{children}</BarHeightContext>
      {toast && (
        <ToastView
          {...toast}
          barHeight={Math.max(0, ...Object.values(barHeights))}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

function ToastView({
  message,
  action,
  barHeight,
  onDismiss,
}: ToastOptions & { barHeight: number; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors.neutral.onFill;
  const insets = useSafeAreaInsets();
  const enterStyle = useEnterAnimation();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, { bottom: Math.max(insets.bottom, barHeight) + spacing.sm }]}
    >
      <Animated.View style={[styles.toast, enterStyle]}>
        <Text variant="label" color={color} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="label" font="bold" color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  position: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radii.control,
    backgroundColor: colors.neutral.fill,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
