import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, useTheme } from '@/theme';
import { HStack } from './Stack';

interface SegmentedBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  segmentCount?: number;
  /** Never red or orange: thin strokes in those colours can evoke self-harm. */
  tone?: 'info' | 'success';
}

export function SegmentedBar({
  label,
  progress,
  segmentCount = 30,
  tone = 'info',
}: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();
  const filledCount = progress > 0 ? Math.max(1, Math.round(progress * segmentCount)) : 0;
  return (
    <HStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      justify="space-between"
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={{
            width: 3,
            height: 18,
            borderRadius: radii.pill,
            backgroundColor: index < filledCount ? colors[tone].fill : colors.separator,
          }}
        />
      ))}
    </HStack>
  );
}
