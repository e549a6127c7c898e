import { buildLinePath, createPlotScale, isIsolatedPoint, listTicks } from '../geometry';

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

it.each([
  [5, [0, 1, 2, 3, 4, 5]],
  [27, [0, 9, 18, 27]],
  [80, [0, 20, 40, 60, 80]],
])('gives whole-number ticks from 0 to %d', (maximum, expected) => {
  expect(listTicks({ minimum: 0, maximum })).toEqual(expected);
});
