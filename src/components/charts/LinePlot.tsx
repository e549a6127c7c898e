import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import {
  buildBandPath,
  buildLinePath,
  buildMarkerPath,
  createPlotScale,
  isIsolatedPoint,
  type PlotScale,
  type ValueRange,
} from './geometry';
import { useSelectionProps, type ChartSelection } from './useSelectionProps';

/** With more points than this, a dot on each would hide the line. */
const MAX_DOTTED_POINT_COUNT = 10;
const MAX_THICK_LINE_POINT_COUNT = 60;
const DOT_SHAPE = 'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0z';
const DIAMOND_SHAPE = 'm0-5l5 5l-5 5l-5-5z';

export interface ChartPoint {
  /** Null leaves a gap in the line. */
  value: number | null;
  /** The point's name on the x axis, such as "Jan 9". */
  label?: string;
  /** Drawn as a band around the line. */
  range?: ValueRange | null;
  /** Draws a diamond on the point, or on the x axis if `value` is null. */
  isMarked?: boolean;
}

export interface LinePlotProps {
  /** The accessible name. */
  label: string;
  /** Evenly spaced along the x axis. */
  points: readonly ChartPoint[];
  yRange: ValueRange;
  height: number;
  selection?: ChartSelection;
}

/** The line is always blue, for targets too: thin red or orange strokes can evoke self-harm. */
function PlotShapes({
  points,
  yRange: { minimum, maximum },
  selection,
  scale,
  width,
  height,
}: LinePlotProps & { scale: PlotScale; width: number }): ReactElement {
  const { colors } = useTheme();
  const values = points.map(({ value }) => value);
  const hasDot = (index: number): boolean =>
    index === selection?.index ||
    points.length <= MAX_DOTTED_POINT_COUNT ||
    isIsolatedPoint(values, index);
  const bandPath = buildBandPath(
    points.map(({ range }) => range ?? null),
    scale,
  );
  const dotPath = buildMarkerPath(
    values.map((value, index) => (hasDot(index) ? value : null)),
    scale,
    DOT_SHAPE,
  );
  const diamondPath = buildMarkerPath(
    points.map(({ value, isMarked }) => (isMarked ? (value ?? minimum) : null)),
    scale,
    DIAMOND_SHAPE,
  );

  return (
    <Svg width={width} height={height} strokeLinecap="round" strokeLinejoin="round">
      {bandPath !== '' && (
        <Path d={bandPath} fill={colors.info.tint} stroke={colors.info.tint} strokeWidth={4} />
      )}
      <Path
        d={`M0 ${scale.getY(minimum)}H${width}M0 ${scale.getY(maximum)}H${width}`}
        stroke={colors.separator}
        strokeDasharray="1 5"
      />
      {selection && (
        <Path
          d={`M${scale.getX(selection.index)} 6V${height - 6}`}
          stroke={colors.track}
          strokeWidth={12}
        />
      )}
      <Path
        d={buildLinePath(values, scale)}
        fill="none"
        stroke={colors.info.fill}
        strokeWidth={points.length > MAX_THICK_LINE_POINT_COUNT || !selection ? 1.75 : 2.5}
      />
      {dotPath !== '' && <Path d={dotPath} fill={colors.info.fill} />}
      {diamondPath !== '' && <Path d={diamondPath} fill={colors.accent.fill} />}
    </Svg>
  );
}

/** A line without axes. It fills its parent's width. */
export function LinePlot(props: LinePlotProps): ReactElement {
  const { label, points, yRange, height, selection } = props;
  const [width, setWidth] = useState(0);
  const scale = createPlotScale({ width, height }, points.length, yRange);
  const selectionProps = useSelectionProps(selection, scale, points.length);
  return (
    <View
      accessible
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      // `locationX` is relative to the touched view, so the SVG's shapes must not receive touches.
      style={[styles.plot, { height }]}
      {...selectionProps}
    >
      {width > 0 && <PlotShapes {...props} scale={scale} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { pointerEvents: 'box-only' } });
