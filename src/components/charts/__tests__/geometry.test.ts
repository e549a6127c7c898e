import {
  buildBandPath,
  buildLinePath,
  createPlotScale,
  isIsolatedPoint,
  listTickIndexes,
} from '../geometry';

const SIZE = { width: 116, height: 66 };
const MOOD_RANGE = { minimum: 0, maximum: 5 };
const scale = createPlotScale(SIZE, 3, MOOD_RANGE);

it('joins consecutive values, a 0 included', () => {
  expect(buildLinePath([4, 0, 2], scale)).toBe('M8.0 18.0L58.0 58.0L108.0 38.0');
});

it('leaves a gap at an unanswered day', () => {
  expect(buildLinePath([4, null, 2], scale)).toBe('M8.0 18.0M108.0 38.0');
});

it('isolates only a point without a neighbouring value', () => {
  const values = [4, null, 2, 0];

  expect([0, 2, 3].map((index) => isIsolatedPoint(values, index))).toEqual([true, false, false]);
});

it('finds the nearest point, even from outside the plot', () => {
  expect([-50, 30, 40, 500].map(scale.findNearestIndex)).toEqual([0, 0, 1, 2]);
});

it('centres a single point', () => {
  expect(createPlotScale(SIZE, 1, MOOD_RANGE).getX(0)).toBe(58);
});

it('leaves a gap in the band at a week without answers', () => {
  const range = { minimum: 1, maximum: 4 };

  expect(buildBandPath([range, null, range], scale)).toBe(
    'M8.0 48.0L8.0 18.0ZM108.0 48.0L108.0 18.0Z',
  );
});

it.each([
  [1, [0]],
  [2, [0, 1]],
  [30, [0, 14, 29]],
])('spreads three ticks over %d points', (pointCount, expected) => {
  expect(listTickIndexes(pointCount, 3)).toEqual(expected);
});
