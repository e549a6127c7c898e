import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DevSettings, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, HStack, VStack } from '@/components/ui';
import { lightColors, spacing } from '@/theme';
import { IS_BROWSER } from '../environment';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 820;

function registerPanelShortcut(openPanel: () => void): void {
  if (IS_BROWSER) {
    window.addEventListener(
      'keydown',
      (event) => event.altKey && event.code === 'KeyM' && openPanel(),
    );
  } else {
    DevSettings.addMenuItem('Midpath dev panel', openPanel);
    void import('expo-dev-client').then(({ registerDevMenuItems }) =>
      registerDevMenuItems([{ name: 'Midpath dev panel', callback: openPanel }]),
    );
  }
}

/** Shows the panel beside the app in a wide window. Otherwise Alt+M, or the phone's developer menu, opens it. */
export function DevFrame({
  panel,
  children,
}: {
  panel: ReactNode;
  children: ReactNode;
}): ReactElement {
  const isWide = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => registerPanelShortcut(() => setIsOpen(true)), []);

  return (
    <HStack fill align="stretch" justify="center" style={isWide && styles.desk}>
      <View style={isWide ? styles.phone : styles.fullScreen}>{children}</View>
      {(isWide || isOpen) && (
        <VStack style={isWide ? styles.sidePanel : styles.coveringPanel}>
          <ScrollView
            contentContainerStyle={styles.panelContent}
            keyboardShouldPersistTaps="handled"
          >
            {!isWide && <Button label="Close dev panel" onPress={() => setIsOpen(false)} />}
            {panel}
          </ScrollView>
        </VStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  desk: { gap: spacing.xl, backgroundColor: lightColors.secondaryText },
  phone: { width: 390, overflow: 'hidden' },
  fullScreen: { flex: 1 },
  sidePanel: { width: 390, backgroundColor: lightColors.background },
  coveringPanel: {
    position: 'absolute',
    inset: 0,
    paddingVertical: 2 * spacing.xl,
    backgroundColor: lightColors.background,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
