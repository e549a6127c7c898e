import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

interface FadeProps {
  /** The parent's background, as `#RRGGBB`. */
  color: string;
  /** The edge of the parent that the content scrolls under. */
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades scrolling content out, just outside one edge of the bar that contains it. */
export function Fade({ color, edge, height }: FadeProps): ReactElement {
  return (
    <LinearGradient
      colors={edge === 'top' ? [`${color}00`, color] : [color, `${color}00`]}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        [edge]: -height,
        height,
        pointerEvents: 'none',
      }}
    />
  );
}
