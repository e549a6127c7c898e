import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listRatingShades, spacing, useTheme } from '@/theme';
import { Text, VStack } from '../ui';

// Lengths are in the units of the view box, which is about as wide as a card on a phone.
const WIDTH = 324;
const MAX_ROW_HEIGHT = 24;
const GAP = 3;
const RADIUS = 3;

export interface HeatmapCell {
  column: number;
  row: number;
  /** From 0 to 5. Null draws an outline. */
  rating: number | null;
}

export interface HeatmapProps {
  cells: readonly HeatmapCell[];
  columnCount: number;
  rowCount: number;
  columnLabels: readonly { column: number; text: string }[];
}

/** Returns relative path commands, from the top edge's left end. */
function buildRoundedRectangle(width: number, height: number): string {
  const [innerWidth, innerHeight] = [width, height].map((size) => (size - 2 * RADIUS).toFixed(1));
  const buildCorner = (x: number, y: number): string =>
    `a${RADIUS} ${RADIUS} 0 0 1 ${x * RADIUS} ${y * RADIUS}`;
  return [
    `h${innerWidth}${buildCorner(1, 1)}`,
    `v${innerHeight}${buildCorner(-1, 1)}`,
    `h-${innerWidth}${buildCorner(-1, -1)}`,
    `v-${innerHeight}${buildCorner(1, -1)}z`,
  ].join('');
}

/** A grid in mood's shades, with one path per shade. It is decorative, so give it a text summary. */
export function Heatmap({
  cells,
  columnCount,
  rowCount,
  columnLabels,
}: HeatmapProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = WIDTH / columnCount;
  const rowHeight = Math.min(columnWidth, MAX_ROW_HEIGHT);
  const height = rowCount * rowHeight;
  const shape = buildRoundedRectangle(columnWidth - GAP, rowHeight - GAP);
  const labelStyle: TextStyle =
    columnLabels.length === columnCount
      ? { width: `${100 / columnCount}%`, textAlign: 'center' }
      : { marginLeft: GAP / 2 };

  function buildPath(rating: number | null): string {
    return cells
      .filter((cell) => cell.rating === rating)
      .map(({ column, row }) => {
        const x = column * columnWidth + GAP / 2 + RADIUS;
        return `M${x.toFixed(1)} ${(row * rowHeight + GAP / 2).toFixed(1)}${shape}`;
      })
      .join('');
  }

  return (
    <VStack aria-hidden gap="xs">
      <View style={{ aspectRatio: WIDTH / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
          <Path d={buildPath(null)} fill="none" stroke={colors.separator} />
          {listRatingShades(colors, 'info').map(({ backgroundColor }, rating) => (
            <Path key={rating} d={buildPath(rating)} fill={backgroundColor} />
          ))}
        </Svg>
      </View>
      <View style={{ height: spacing.lg }}>
        {columnLabels.map(({ column, text }) => (
          <Text
            key={column}
            variant="micro"
            tone="secondary"
            style={[{ position: 'absolute', left: `${(100 * column) / columnCount}%` }, labelStyle]}
          >
            {text}
          </Text>
        ))}
      </View>
    </VStack>
  );
}
