import { computeMoodCorrelation } from '../moodCorrelation';

// The expected coefficients come from Python's statistics.correlation.
const MOODS = [1, 2, 3, 4, 2, 3, 1, 4, 5, 2, 3, 0, 4, 3];
const RATINGS = [null, null, 5, 5, null, 2, null, 7, 5, null, 0, null, 5, 3];
const EXPECTED_COEFFICIENT = 0.8118667080405307;

it('reads an unrated day as 0, and keeps the value of every rating', () => {
  expect(computeMoodCorrelation(MOODS, RATINGS).coefficient).toBeCloseTo(EXPECTED_COEFFICIENT, 12);
});

it('leaves a day without a mood unpaired', () => {
  const correlation = computeMoodCorrelation([null, ...MOODS], [7, ...RATINGS]);

  expect(correlation.coefficient).toBeCloseTo(EXPECTED_COEFFICIENT, 12);
});

it('returns null for 13 paired days', () => {
  expect(computeMoodCorrelation([null, ...MOODS.slice(1)], RATINGS)).toBeNull();
});

it('returns null for a rating that never varies', () => {
  expect(computeMoodCorrelation(MOODS, Array(14).fill(5))).toBeNull();
});

it('links a strong negative correlation, and not as an early sign', () => {
  const ratings = [5, 5, 0, 0, 5, 0, 5, 0, 0, 0, 0, 7, 0, 0];

  expect(computeMoodCorrelation(MOODS, ratings)).toEqual({
    coefficient: expect.closeTo(-0.8366, 4),
    pairedDayCount: 14,
    isLinked: true,
    isEarlySign: false,
  });
});

it('marks a link as an early sign while its 95% interval includes 0', () => {
  const ratings = [0, 5, 5, 0, 0, 0, 0, 5, 5, 0, 5, 0, 0, 0];

  expect(computeMoodCorrelation(MOODS, ratings)).toEqual({
    coefficient: expect.closeTo(0.4205, 4),
    pairedDayCount: 14,
    isLinked: true,
    isEarlySign: true,
  });
});

it('does not link a weak correlation', () => {
  const ratings = [5, 0, 0, 5, 0, 0, 0, 0, 0, 5, 5, 0, 0, 5];

  expect(computeMoodCorrelation(MOODS, ratings).isLinked).toBe(false);
});

it('links an r of exactly 0.3 that floating point puts just below it', () => {
  const moods = [3, 2, 1, 0, 2, 1, 2, 0, 2, 3, 0, 3, 4, 5, 2];
  const ratings = [5, 4, 4, 0, 4, 5, 5, 5, 5, 4, 0, 0, 5, 4, 5];

  expect(computeMoodCorrelation(moods, ratings).isLinked).toBe(true);
});
