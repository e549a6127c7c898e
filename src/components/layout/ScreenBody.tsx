import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useIsLargeText, useTheme } from '@/theme';
import { useToastClearance, VStack } from '../ui';
import { EdgeFade, HEADER_FADE_HEIGHT, HeaderFade } from './EdgeFade';

export interface ScreenBodyProps {
  /** Pass false when the children bring their own list; pad it with `useListPadding`. */
  isScrollable?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Pinned above the keyboard and the home bar. With large text it scrolls with the content. */
  footer?: ReactNode;
  /** Keeps a short footer pinned with large text too. */
  isFooterAlwaysPinned?: boolean;
  /** Follows the scrolling content in the same container, and stays in view with large text too. */
  banner?: ReactNode;
  /** A change remounts the scrolling content, which then starts at the top. */
  contentKey?: string;
  children?: ReactNode;
}

/** The gutters of a screen's scrolling content, clear of the header and the home bar. */
export function useListPadding(): Pick<
  ViewStyle,
  'paddingTop' | 'paddingHorizontal' | 'paddingBottom'
> {
  return {
    paddingTop: HEADER_FADE_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingBottom: useSafeAreaInsets().bottom + spacing.lg,
  };
}

/** Returns the `refreshControl` of a list, which spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.secondaryText}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

export function ScreenBody({
  heading,
  isScrollable = true,
  onRefresh,
  footer,
  isFooterAlwaysPinned = false,
  banner,
  contentKey,
  children,
}: ScreenBodyProps & { heading: ReactNode }): ReactElement {
  const listPadding = useListPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const isFooterInline = useIsLargeText() && isScrollable && !isFooterAlwaysPinned;
  const [footerHeight, setFooterHeight] = useState(0);
  const hasPinnedFooter = Boolean(footer) && !isFooterInline;

  return (
    <>
      {isScrollable ? (
        <VStack key={contentKey} fill>
          <KeyboardAwareScrollView
            bottomOffset={(hasPinnedFooter ? footerHeight : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            style={{ flex: 1 }}
            contentContainerStyle={[
              { flexGrow: 1 },
              listPadding,
              hasPinnedFooter && { paddingBottom: spacing.lg },
            ]}
          >
            <VStack gap="md" style={{ flexGrow: 1 }}>
              {heading}
              {children}
              {isFooterInline && footer}
            </VStack>
          </KeyboardAwareScrollView>
          {banner}
        </VStack>
      ) : (
        <>
          {heading && <VStack style={[listPadding, { paddingBottom: 0 }]}>{heading}</VStack>}
          {heading && <HeaderFade />}
          <VStack fill gap="md">
            {children}
          </VStack>
        </>
      )}
      {hasPinnedFooter && <PinnedFooter onResize={setFooterHeight}>{footer}</PinnedFooter>}
    </>
  );
}

function PinnedFooter({
  onResize,
  children,
}: {
  onResize: (height: number) => void;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const updateToastClearance = useToastClearance();
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.sm }}
      style={{ backgroundColor: colors.background }}
    >
      <EdgeFade />
      <VStack
        gap="sm"
        style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom }}
        onLayout={(event) => {
          onResize(event.nativeEvent.layout.height);
          updateToastClearance(event);
        }}
      >
        {children}
      </VStack>
    </KeyboardStickyView>
  );
}
