import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { spacing, useTheme } from '@/theme';

/** Fades scrolling content out above the bar that contains it. */
export function EdgeFade(): ReactElement {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      style={{
        position: 'absolute',
        top: -spacing.lg,
        left: 0,
        right: 0,
        height: spacing.lg,
        pointerEvents: 'none',
      }}
    />
  );
}
