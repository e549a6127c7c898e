import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme';

/** The height over which the warm top fades out. It is fixed, because a banner shortens a tab's screen. */
export const GRADIENT_HEIGHT = 350;

const GRADIENT_STYLE = {
  position: 'absolute',
  top: 0,
  left: 0,
  right: 0,
  height: GRADIENT_HEIGHT,
} as const;

/** The gradient behind every screen. Its content starts below the status bar. */
export function Background({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      <LinearGradient colors={[colors.backgroundTop, colors.background]} style={GRADIENT_STYLE} />
      {children}
    </View>
  );
}
