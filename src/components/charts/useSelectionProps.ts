import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { PlotScale } from './geometry';

export interface ChartSelection {
  index: number;
  /** What a screen reader says for the selected point. */
  description: string;
  onChange: (index: number) => void;
}

/** Returns the plot's props: a tap or a drag selects the nearest point, and a screen reader steps through them. */
export function useSelectionProps(
  selection: ChartSelection | undefined,
  scale: PlotScale,
  pointCount: number,
): ViewProps {
  // During a drag, Android reports `locationX` relative to whichever view is under the finger.
  const plotPageX = useRef(0);
  if (!selection) return { role: 'img' };

  const selectTouchedPoint = ({ nativeEvent }: GestureResponderEvent): void =>
    selection.onChange(scale.findNearestIndex(nativeEvent.pageX - plotPageX.current));
  return {
    accessibilityRole: 'adjustable',
    'aria-valuetext': selection.description,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const index = selection.index + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (index >= 0 && index < pointCount) selection.onChange(index);
    },
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      plotPageX.current = nativeEvent.pageX - nativeEvent.locationX;
    },
    onResponderMove: selectTouchedPoint,
    onResponderRelease: selectTouchedPoint,
  };
}
