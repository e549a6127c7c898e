import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, sizes, spacing, useTheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useEnterAnimation } from './useEnterAnimation';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar and a pinned footer button. */
const BOTTOM_OFFSET = 76;

const ToastContext = createContext<(toast: ToastOptions | null) => void>(() => undefined);

/** Returns `showToast`. Null dismisses the current toast. */
export function useToast(): (toast: ToastOptions | null) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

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
      {children}
      {toast && <ToastView {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({
  message,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors.neutral.onFill;
  const insets = useSafeAreaInsets();
  const enterStyle = useEnterAnimation();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}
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
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.neutral.fill,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
