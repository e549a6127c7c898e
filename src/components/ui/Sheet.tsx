import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';
import { Fade } from './Fade';
import { IconButton } from './IconButton';
import { Overlay, useOverlayFocus } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Title } from './Title';
import { useEnterAnimation } from './useEnterAnimation';

/** Also the content's vertical padding, so that content fades only once it scrolls. */
const FADE_HEIGHT = spacing.md;

interface SheetProps {
  title: string;
  overline?: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. To open another overlay from it, render that as a child. */
export function Sheet({ title, overline, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const enterStyle = useEnterAnimation();
  const headingRef = useOverlayFocus();
  return (
    <Overlay
      onClose={onClose}
      style={{ justifyContent: 'flex-end', paddingTop: insets.top + spacing.md }}
    >
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }, enterStyle]}
      >
        <HStack gap="md" style={styles.header}>
          <VStack ref={headingRef} accessible fill>
            {overline !== undefined && (
              <Text variant="overline" tone="secondary">
                {overline}
              </Text>
            )}
            <Title>{title}</Title>
          </VStack>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
          <Fade color={colors.sheet} edge="bottom" height={FADE_HEIGHT} />
        </HStack>
        <OverlayScrollView contentStyle={styles.content}>{children}</OverlayScrollView>
        <VStack gap="sm" style={styles.footer}>
          <Fade color={colors.sheet} edge="top" height={FADE_HEIGHT} />
          {footer}
        </VStack>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: FADE_HEIGHT },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
