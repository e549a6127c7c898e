import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { HStack, Text, VStack } from '../ui';
import { listTickIndexes } from './geometry';
import { LinePlot, type LinePlotProps } from './LinePlot';

const PLOT_HEIGHT = 120;
const X_LABEL_WIDTH = 96;
const MAX_X_LABEL_COUNT = 5;
const REDUCED_X_LABEL_COUNT = 3;

interface LineChartProps extends Omit<LinePlotProps, 'height'> {
  /** What the line shows, in words. It appears under the chart. */
  summary: string;
}

function XAxis({ points }: Pick<LineChartProps, 'points'>): ReactElement {
  const lastIndex = points.length - 1;
  const labeledIndexes = [...points.keys()].filter((index) => points[index]?.label !== undefined);
  const tickIndexes =
    labeledIndexes.length > MAX_X_LABEL_COUNT
      ? listTickIndexes(points.length, REDUCED_X_LABEL_COUNT)
      : labeledIndexes;
  return (
    <HStack aria-hidden justify={lastIndex === 0 ? 'center' : 'space-between'} style={styles.xAxis}>
      {tickIndexes.map((index) => (
        <Text
          key={index}
          variant="micro"
          tone="secondary"
          align="center"
          style={
            index > 0 &&
            index < lastIndex && [styles.innerLabel, { left: `${(100 * index) / lastIndex}%` }]
          }
        >
          {points[index]?.label}
        </Text>
      ))}
    </HStack>
  );
}

export function LineChart({ summary, ...plotProps }: LineChartProps): ReactElement {
  const { minimum, maximum } = plotProps.yRange;
  return (
    <VStack gap="sm">
      <HStack gap="sm" align="flex-start">
        <View aria-hidden style={styles.yAxis}>
          {[maximum, minimum].map((tick) => (
            <Text key={tick} variant="micro" tone="secondary" align="right">
              {tick}
            </Text>
          ))}
        </View>
        <VStack fill gap="xs">
          <LinePlot {...plotProps} height={PLOT_HEIGHT} />
          <XAxis points={plotProps.points} />
        </VStack>
      </HStack>
      <Text variant="caption" tone="secondary">
        {summary}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  yAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between', minWidth: spacing.sm },
  xAxis: { minHeight: spacing.lg },
  innerLabel: { position: 'absolute', width: X_LABEL_WIDTH, marginLeft: -X_LABEL_WIDTH / 2 },
});
