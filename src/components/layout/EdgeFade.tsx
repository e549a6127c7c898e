import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { mixColors, spacing, useTheme } from '@/theme';
import { Fade } from '../ui';
import { GRADIENT_HEIGHT } from './Background';

/** Scrolling content starts this far below the header, so that it is clear of the fade until it moves. */
export const HEADER_FADE_HEIGHT = spacing.md;

/** Fades scrolling content out above the bar that contains it. */
export function EdgeFade(): ReactElement {
  return <Fade color={useTheme().colors.background} edge="top" height={spacing.lg} />;
}

/** Fades scrolling content out below a header, in the color that its parent `Background` has there. */
export const HeaderFade = memo(function HeaderFade(): ReactElement {
  const { backgroundTop, background } = useTheme().colors;
  const [offset, setOffset] = useState(0);
  const color = mixColors(backgroundTop, background, Math.min(1, offset / GRADIENT_HEIGHT));
  return (
    <View style={{ zIndex: 1 }} onLayout={({ nativeEvent }) => setOffset(nativeEvent.layout.y)}>
      {offset > 0 && <Fade color={color} edge="bottom" height={HEADER_FADE_HEIGHT} />}
    </View>
  );
});
