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

/** Returns SVG path data that starts a new subpath after each null. */
export function buildLinePath(values: readonly (number | null)[], scale: PlotScale): string {
  return values
    .map((value, index) => {
      if (value === null) return '';
      const command = hasValueAt(values, index - 1) ? 'L' : 'M';
      return `${command}${scale.getX(index).toFixed(1)} ${scale.getY(value).toFixed(1)}`;
    })
    .join('');
}

/** A value with a gap on both sides has no line segment, so it needs a dot. */
export function isIsolatedPoint(values: readonly (number | null)[], index: number): boolean {
  return !hasValueAt(values, index - 1) && !hasValueAt(values, index + 1);
}

/** Returns evenly spaced whole-number ticks, or only the range's ends if no step divides it. */
export function listTicks({ minimum, maximum }: ValueRange): number[] {
  const span = maximum - minimum;
  const intervalCount = [4, 5, 3, 2].find((count) => span % count === 0) ?? 1;
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => minimum + (span * index) / intervalCount,
  );
}
