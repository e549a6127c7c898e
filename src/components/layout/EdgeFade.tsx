import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mixColors, spacing, useTheme } from '@/theme';
import { GRADIENT_HEIGHT_RATIO } from './Background';

const FADE_STYLE = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } as const;

/** Scrolling content starts this far below the header, so that it is clear of the fade until it moves. */
export const HEADER_FADE_HEIGHT = spacing.md;

/** Fades scrolling content out above the bar that contains it. */
export function EdgeFade(): ReactElement {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      style={[FADE_STYLE, { top: -spacing.lg, height: spacing.lg }]}
    />
  );
}

/** Fades scrolling content out below a header, in the colour that `Background` has at that height. */
export function HeaderFade(): ReactElement {
  const { backgroundTop, background } = useTheme().colors;
  const gradientHeight = useWindowDimensions().height * GRADIENT_HEIGHT_RATIO;
  const [offset, setOffset] = useState(0);
  const color = mixColors(backgroundTop, background, Math.min(1, offset / gradientHeight));
  return (
    <View style={{ zIndex: 1 }} onLayout={({ nativeEvent }) => setOffset(nativeEvent.layout.y)}>
      {offset > 0 && (
        <LinearGradient
          colors={[color, `${color}00`]}
          style={[FADE_STYLE, { height: HEADER_FADE_HEIGHT }]}
        />
      )}
    </View>
  );
}
