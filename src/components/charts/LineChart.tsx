import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { HStack, Text, VStack } from '../ui';
import { createPlotScale, listTicks, type PlotScale, type ValueRange } from './geometry';
import { LinePlot, type ChartPoint } from './LinePlot';
import { useSelectionProps, type ChartSelection } from './useSelectionProps';

const PLOT_HEIGHT = 128;
const X_LABEL_WIDTH = 96;

interface LineChartProps {
  /** The chart's accessible name. */
  label: string;
  /** What the line shows, in words. It appears under the chart. */
  summary: string;
  /** Evenly spaced along the x axis. */
  points: readonly ChartPoint[];
  yRange: ValueRange;
  selection?: ChartSelection;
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
  selection,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = createPlotScale({ width, height: PLOT_HEIGHT }, points.length, yRange);
  const ticks = listTicks(yRange);
  const selectionProps = useSelectionProps(selection, scale, points.length);

  return (
    <VStack gap="sm">
      <HStack gap="sm" align="flex-start">
        <View aria-hidden style={styles.yAxis}>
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
            style={styles.plot}
            {...selectionProps}
          >
            {width > 0 && (
              <LinePlot
                points={points}
                ticks={ticks}
                scale={scale}
                width={width}
                height={PLOT_HEIGHT}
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
  yAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    minWidth: spacing.sm,
  },
  // `locationX` is relative to the touched view, so the SVG's shapes must not receive touches.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  middleLabel: { position: 'absolute', width: X_LABEL_WIDTH },
});
