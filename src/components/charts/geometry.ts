/** Keeps a dot at the plot's edge whole. */
const PLOT_INSET = 8;

export interface ValueRange {
  minimum: number;
  maximum: number;
}

export interface PlotScale {
  getX: (index: number) => number;
  getY: (value: number) => number;
  findNearestIndex: (x: number) => number;
}

/** Spaces `pointCount` points evenly across the plot. A single point is centred. */
export function createPlotScale(
  size: { width: number; height: number },
  pointCount: number,
  { minimum, maximum }: ValueRange,
): PlotScale {
  const lastIndex = pointCount - 1;
  const innerWidth = size.width - 2 * PLOT_INSET;
  const innerHeight = size.height - 2 * PLOT_INSET;
  return {
    getX: (index) => PLOT_INSET + innerWidth * (lastIndex === 0 ? 0.5 : index / lastIndex),
    getY: (value) => PLOT_INSET + (innerHeight * (maximum - value)) / (maximum - minimum),
    findNearestIndex: (x) =>
      Math.max(0, Math.min(lastIndex, Math.round(((x - PLOT_INSET) / innerWidth) * lastIndex))),
  };
}

function hasValueAt(values: readonly (number | null)[], index: number): boolean {
  return typeof values[index] === 'number';
}

function formatPoint(index: number, value: number, scale: PlotScale): string {
  return `${scale.getX(index).toFixed(1)} ${scale.getY(value).toFixed(1)}`;
}

/** Returns SVG path data that starts a new subpath after each null. */
export function buildLinePath(values: readonly (number | null)[], scale: PlotScale): string {
  return values
    .map((value, index) => {
      if (value === null) return '';
      const command = hasValueAt(values, index - 1) ? 'L' : 'M';
      return command + formatPoint(index, value, scale);
    })
    .join('');
}

/** A value with a gap on both sides has no line segment, so it needs a dot. */
export function isIsolatedPoint(values: readonly (number | null)[], index: number): boolean {
  return !hasValueAt(values, index - 1) && !hasValueAt(values, index + 1);
}

/** Returns SVG path data that draws `shape`, in relative commands, at each value. */
export function buildMarkerPath(
  values: readonly (number | null)[],
  scale: PlotScale,
  shape: string,
): string {
  return values
    .map((value, index) => (value === null ? '' : `M${formatPoint(index, value, scale)}${shape}`))
    .join('');
}

/** Returns SVG path data with one closed area for each run of consecutive `ranges`. */
export function buildBandPath(ranges: readonly (ValueRange | null)[], scale: PlotScale): string {
  let path = '';
  let outline: string[] = [];
  ranges.forEach((range, index) => {
    if (!range) return;
    outline.unshift(formatPoint(index, range.minimum, scale));
    outline.push(formatPoint(index, range.maximum, scale));
    if (ranges[index + 1]) return;
    path += `M${outline.join('L')}Z`;
    outline = [];
  });
  return path;
}

/** Returns up to `count` evenly spaced indexes, the first and the last included. */
export function listTickIndexes(pointCount: number, count: number): number[] {
  const indexes = Array.from({ length: count }, (_, tickIndex) =>
    Math.floor((tickIndex * (pointCount - 1)) / (count - 1)),
  );
  return [...new Set(indexes)];
}
