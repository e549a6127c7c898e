import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme } from '@/theme';
import { HStack } from './Stack';

interface BarProps {
  label: string;
  /** Never red or orange: strokes in those colours can evoke self-harm. */
  tone?: 'info' | 'success';
}

function getProgressProps(label: string, proportion: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(proportion * 100),
  };
}

/** One segment per thing counted, such as the steps of a form or the days of a week. */
export function SegmentedBar({
  label,
  filledCount,
  segmentCount,
  tone = 'info',
}: BarProps & { filledCount: number; segmentCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <HStack
      {...getProgressProps(label, filledCount / segmentCount)}
      style={{ gap: segmentCount > 10 ? 2 : spacing.xs }}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 6,
            borderRadius: radii.pill,
            backgroundColor: index < filledCount ? colors[tone].fill : colors.separator,
          }}
        />
      ))}
    </HStack>
  );
}

/** A solid bar that is filled to `proportion`, from 0 to 1. */
export function ProportionBar({
  label,
  proportion,
  tone = 'info',
}: BarProps & { proportion: number }): ReactElement {
  const { colors } = useTheme();
  const shape = { height: spacing.md, borderRadius: radii.pill };
  return (
    <View
      {...getProgressProps(label, proportion)}
      style={[shape, { overflow: 'hidden', backgroundColor: colors.track }]}
    >
      <View
        style={[shape, { width: `${proportion * 100}%`, backgroundColor: colors[tone].fill }]}
      />
    </View>
  );
}
