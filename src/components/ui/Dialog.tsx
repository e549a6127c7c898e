import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Fade } from './Fade';
import { Overlay, useOverlayFocus } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { VStack } from './Stack';
import { Text } from './Text';
import { useEnterAnimation } from './useEnterAnimation';

/** Also the content's padding, so that content fades only once it scrolls. */
const FADE_HEIGHT = spacing.xl;

interface DialogProps {
  title: string;
  message: string;
  /** Stacked above the button that closes the dialog. */
  actions?: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A message or a choice that is open while mounted. For one action, use `ConfirmDialog`. */
export function Dialog({
  title,
  message,
  actions = [],
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const enterStyle = useEnterAnimation();
  const headingRef = useOverlayFocus();
  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.dialog, { marginVertical: insets.top + spacing.lg }, enterStyle]}
      >
        <VStack style={{ zIndex: 1 }}>
          <Fade color={colors.sheet} edge="bottom" height={FADE_HEIGHT} />
        </VStack>
        <OverlayScrollView contentStyle={styles.content}>
          <VStack ref={headingRef} accessible gap="sm">
            <Text variant="subtitle" role="heading" align="center">
              {title}
            </Text>
            <Text tone="secondary" align="center">
              {message}
            </Text>
          </VStack>
          {children}
          <VStack gap="sm">
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button variant="tinted" label={closeLabel ?? t('cancel')} onPress={onClose} />
          </VStack>
        </OverlayScrollView>
        <VStack>
          <Fade color={colors.sheet} edge="top" height={FADE_HEIGHT} />
        </VStack>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: { justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.lg, padding: FADE_HEIGHT },
}));
