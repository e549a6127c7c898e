import { useCallback, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAppNavigation, useHardwareBack } from '@/hooks';
import { LargeTextContext, useIsLargeText, useTheme } from '@/theme';
import { OverlayHostContext, Touchable, VStack, type OverlayProps } from '../ui';

/**
 * The large-text layout moves a footer or a row's actions to another parent. That remounts them, which would
 * close a sheet or dialog that they own, so the layout does not change while `hasOverlay` is true.
 */
function useDeferredLargeText(hasOverlay: boolean): boolean {
  const isLargeText = useIsLargeText();
  const [appliedValue, setAppliedValue] = useState(isLargeText);
  if (!hasOverlay && appliedValue !== isLargeText) setAppliedValue(isLargeText);
  return appliedValue;
}

/** Wraps a stack screen, and draws its open sheets and dialogs above it in the order that they opened. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const [overlays, setOverlays] = useState<ReadonlyMap<string, OverlayProps>>(new Map());
  const [topId, topOverlay] = [...overlays].pop() ?? [];
  const hasOverlay = topId !== undefined;
  const isLargeText = useDeferredLargeText(hasOverlay);

  const setOverlay = useCallback((id: string, overlay: OverlayProps | null) => {
    setOverlays((previousOverlays) => {
      const nextOverlays = new Map(previousOverlays);
      if (overlay) nextOverlays.set(id, overlay);
      else nextOverlays.delete(id);
      return nextOverlays;
    });
  }, []);

  useHardwareBack(hasOverlay, () => topOverlay?.onClose());
  useLayoutEffect(() => {
    if (!hasOverlay) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasOverlay, navigation]);

  return (
    <OverlayHostContext value={setOverlay}>
      {/* Without collapsable={false}, a change of aria-hidden would reattach the screen's native views. */}
      <VStack fill collapsable={false} aria-hidden={hasOverlay}>
        <LargeTextContext value={isLargeText}>{children}</LargeTextContext>
      </VStack>
      {Array.from(overlays, ([id, overlay]) => (
        <KeyboardAvoidingView
          key={id}
          aria-hidden={id !== topId}
          behavior="padding"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, overlay.style]}
        >
          <Touchable
            aria-hidden
            focusable={false}
            onPress={overlay.onClose}
            style={StyleSheet.absoluteFill}
          />
          {overlay.children}
        </KeyboardAvoidingView>
      ))}
    </OverlayHostContext>
  );
}
