import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook, sizes, spacing, useIsLargeText } from '@/theme';
import { RatingScale, type RatingScaleProps } from './RatingScale';
import { Text } from './Text';

const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** True where a row's label goes above its control: on a narrow screen, or with large text. */
export function useIsRowStacked(): boolean {
  const isNarrow = useWindowDimensions().width < MIN_SIDE_BY_SIDE_WIDTH;
  return useIsLargeText() || isNarrow;
}

/** A label beside a compact `RatingScale`, 44 points high. */
export function RatingRow(props: RatingScaleProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsRowStacked();
  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <Text variant="label" font="regular" style={!isStacked && styles.label}>
        {props.label}
      </Text>
      <View style={!isStacked && styles.scale}>
        <RatingScale isCompact {...props} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  stackedRow: { gap: spacing.xs, paddingVertical: spacing.xs },
  label: { width: 92 },
  scale: { flex: 1 },
}));
