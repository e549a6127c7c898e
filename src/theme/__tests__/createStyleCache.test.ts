import { createStyleCache } from '../Theme';

const getStyle = createStyleCache((width, height) => ({ width, height }));

it('returns the same object for equal arguments', () => {
  expect(getStyle(1, 2)).toBe(getStyle(1, 2));
});

it('distinguishes arguments by their index when one is undefined', () => {
  getStyle(1, undefined);

  expect(getStyle(undefined, 1)).toEqual({ height: 1 });
});
