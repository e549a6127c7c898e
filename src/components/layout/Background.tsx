import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme';

/** The share of the screen's height over which the warm top fades out. */
export const GRADIENT_HEIGHT_RATIO = 0.42;

/** The gradient behind every screen. Its content starts below the status bar. */
export function Background({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.background]}
      locations={[0, GRADIENT_HEIGHT_RATIO]}
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </LinearGradient>
  );
}
