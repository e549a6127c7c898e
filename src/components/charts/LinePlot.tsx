import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { buildLinePath, isIsolatedPoint, type PlotScale } from './geometry';

/** With more points than this, a dot on each would hide the line. */
const MAX_DOTTED_POINT_COUNT = 14;
const MAX_THICK_LINE_POINT_COUNT = 45;
const MARK_SIZE = 10;

export interface ChartPoint {
  /** Null leaves a gap in the line. */
  value: number | null;
  /** The point's name on the x axis, such as "Jan 9". */
  label: string;
  /** Draws a diamond on the point, or on the x axis if `value` is null. */
  isMarked?: boolean;
}

interface LinePlotProps {
  points: readonly ChartPoint[];
  ticks: readonly number[];
  scale: PlotScale;
  width: number;
  height: number;
  selectedIndex: number | undefined;
}

/** The line is always blue, for targets too: thin red or orange strokes can evoke self-harm. */
export function LinePlot({
  points,
  ticks,
  scale,
  width,
  height,
  selectedIndex,
}: LinePlotProps): ReactElement {
  const { colors } = useTheme();
  const values = points.map((point) => point.value);
  const hasDot = (index: number): boolean =>
    index === selectedIndex ||
    points.length <= MAX_DOTTED_POINT_COUNT ||
    isIsolatedPoint(values, index);

  return (
    <Svg width={width} height={height}>
      <Path
        d={ticks.map((tick) => `M0 ${scale.getY(tick)}H${width}`).join('')}
        stroke={colors.separator}
        strokeDasharray="3 4"
      />
      {selectedIndex !== undefined && (
        <Line
          x1={scale.getX(selectedIndex)}
          x2={scale.getX(selectedIndex)}
          y1={6}
          y2={height - 6}
          stroke={colors.track}
          strokeWidth={12}
          strokeLinecap="round"
        />
      )}
      <Path
        d={buildLinePath(values, scale)}
        fill="none"
        stroke={colors.info.fill}
        strokeWidth={points.length > MAX_THICK_LINE_POINT_COUNT ? 1.5 : 2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {values.map(
        (value, index) =>
          value !== null &&
          hasDot(index) && (
            <Circle
              key={index}
              cx={scale.getX(index)}
              cy={scale.getY(value)}
              r={index === selectedIndex ? 5 : 3}
              fill={colors.info.fill}
            />
          ),
      )}
      {points.map(({ value, isMarked }, index) => {
        if (!isMarked) return null;
        const y = scale.getY(value ?? Math.min(...ticks));
        return (
          <Rect
            key={index}
            x={-MARK_SIZE / 2}
            y={-MARK_SIZE / 2}
            width={MARK_SIZE}
            height={MARK_SIZE}
            rx={2}
            transform={`translate(${scale.getX(index)} ${y}) rotate(45)`}
            fill={colors.accent.fill}
          />
        );
      })}
    </Svg>
  );
}
