import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Overlay, useOverlayFocus } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Title } from './Title';
import { useEnterAnimation } from './useEnterAnimation';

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
        </HStack>
        <OverlayScrollView contentStyle={styles.content}>{children}</OverlayScrollView>
        {footer !== undefined && (
          <VStack gap="sm" style={styles.footer}>
            {footer}
          </VStack>
        )}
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
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
