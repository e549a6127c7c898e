import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { spacing, useTheme } from '@/theme';
import { HStack, Text, VStack } from '../ui';
import { createPlotScale, listTicks, type PlotScale, type ValueRange } from './geometry';
import { LinePlot, type ChartPoint } from './LinePlot';

const X_LABEL_WIDTH = 96;

export interface ChartSelection {
  index: number;
  /** What a screen reader says for the selected point. */
  description: string;
  onChange: (index: number) => void;
}

interface LineChartProps {
  /** The chart's accessible name. */
  label: string;
  /** What the line shows, in words. It appears under the chart. */
  summary: string;
  /** Evenly spaced along the x axis. */
  points: readonly ChartPoint[];
  yRange: ValueRange;
  /** Never red or orange: thin strokes in those colours can evoke self-harm. */
  tone?: 'info' | 'neutral';
  height?: number;
  selection?: ChartSelection;
}

/** A tap or a drag selects the nearest point, and a screen reader steps through the points. */
function buildSelectionProps(
  selection: ChartSelection,
  scale: PlotScale,
  pointCount: number,
): ViewProps {
  const selectTouchedPoint = (event: GestureResponderEvent): void =>
    selection.onChange(scale.findNearestIndex(event.nativeEvent.locationX));
  return {
    accessibilityRole: 'adjustable',
    'aria-valuetext': selection.description,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const index = selection.index + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (index >= 0 && index < pointCount) selection.onChange(index);
    },
    onStartShouldSetResponder: () => true,
    onResponderMove: selectTouchedPoint,
    onResponderRelease: selectTouchedPoint,
  };
}

function XAxis({
  points,
  scale,
}: {
  points: readonly ChartPoint[];
  scale: PlotScale;
}): ReactElement {
  const lastIndex = points.length - 1;
  const middleIndex = Math.floor(lastIndex / 2);
  const renderLabel = (index: number): ReactElement => (
    <Text variant="micro" tone="secondary" align="center">
      {points[index]?.label}
    </Text>
  );
  return (
    <HStack aria-hidden justify={lastIndex === 0 ? 'center' : 'space-between'}>
      {renderLabel(0)}
      {middleIndex > 0 && (
        <View style={[styles.middleLabel, { left: scale.getX(middleIndex) - X_LABEL_WIDTH / 2 }]}>
          {renderLabel(middleIndex)}
        </View>
      )}
      {lastIndex > 0 && renderLabel(lastIndex)}
    </HStack>
  );
}

export function LineChart({
  label,
  summary,
  points,
  yRange,
  tone = 'info',
  height = 128,
  selection,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scale = createPlotScale({ width, height }, points.length, yRange);
  const ticks = listTicks(yRange);

  return (
    <VStack gap="sm">
      <HStack gap="sm" align="flex-start">
        <View aria-hidden style={[styles.yAxis, { height }]}>
          {ticks.map((tick) => (
            <Text key={tick} variant="micro" tone="secondary" align="right">
              {tick}
            </Text>
          ))}
        </View>
        <VStack fill gap="xs">
          <View
            accessible
            aria-label={label}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={[styles.plot, { height }]}
            {...(selection
              ? buildSelectionProps(selection, scale, points.length)
              : { role: 'img' })}
          >
            {width > 0 && (
              <LinePlot
                points={points}
                ticks={ticks}
                scale={scale}
                width={width}
                height={height}
                color={colors[tone].fill}
                selectedIndex={selection?.index}
              />
            )}
          </View>
          <XAxis points={points} scale={scale} />
        </VStack>
      </HStack>
      <Text variant="caption" tone="secondary">
        {summary}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  yAxis: { flexDirection: 'column-reverse', justifyContent: 'space-between', minWidth: spacing.sm },
  // `locationX` is relative to the touched view, so the SVG's shapes must not receive touches.
  plot: { pointerEvents: 'box-only' },
  middleLabel: { position: 'absolute', width: X_LABEL_WIDTH },
});
