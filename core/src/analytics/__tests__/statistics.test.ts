import fc from 'fast-check';
import {
  computePearsonCorrelation,
  computeRatingStatistics,
  isZeroInConfidenceInterval,
} from '../statistics';

describe('computePearsonCorrelation', () => {
  // The expected values come from Python's statistics.correlation.
  it.each([
    [
      [10, 8, 13, 9, 11, 14, 6, 4, 12, 7, 5],
      [8.04, 6.95, 7.58, 8.81, 8.33, 9.96, 7.24, 4.26, 10.84, 4.82, 5.68],
      0.81642051634484,
    ],
    [[0, 5, 7, 0, 4, 2, 6, 0], [4, 2, 1, 3, 3, 5, 0, 4], -0.802846395157571],
    [
      [5, 0, 0, 5, 0, 0, 0, 0, 0, 5, 5, 0, 0, 5],
      [1, 2, 3, 4, 2, 3, 1, 4, 5, 2, 3, 0, 4, 3],
      -0.023802777946288965,
    ],
  ])('matches an independently computed value (%#)', (xValues, yValues, expected) => {
    expect(computePearsonCorrelation(xValues, yValues)).toBeCloseTo(expected, 12);
  });

  it.each([
    ['constant x values', [3, 3, 3], [1, 2, 3]],
    ['constant y values', [1, 2, 3], [0, 0, 0]],
    ['a constant whose mean is inexact', [0.1, 0.1, 0.1], [1, 2, 3]],
    ['one pair', [1], [2]],
    ['no pairs', [], []],
  ])('returns null for %s', (_description, xValues, yValues) => {
    expect(computePearsonCorrelation(xValues, yValues)).toBeNull();
  });

  it('rejects series of different lengths', () => {
    expect(() => computePearsonCorrelation([1, 2], [1, 2, 3])).toThrow('received 2 and 3');
  });

  const varyingSeries = fc
    .array(fc.tuple(fc.nat(1440), fc.nat(5)), { minLength: 2, maxLength: 90, size: 'max' })
    .map((pairs) => [pairs.map(([x]) => x), pairs.map(([, y]) => y)])
    .filter((series) => series.every((values) => new Set(values).size > 1));

  function assertProperty(check) {
    fc.assert(
      fc.property(varyingSeries, ([xValues, yValues]) =>
        check(xValues, yValues, computePearsonCorrelation(xValues, yValues)),
      ),
      { seed: 1, numRuns: 300 },
    );
  }

  it('stays between -1 and 1', () => {
    assertProperty((_xValues, _yValues, coefficient) => {
      expect(Math.abs(coefficient)).toBeLessThanOrEqual(1);
    });
  });

  it('is symmetric', () => {
    assertProperty((xValues, yValues, coefficient) => {
      expect(computePearsonCorrelation(yValues, xValues)).toBeCloseTo(coefficient, 12);
    });
  });

  it('is unchanged by a positive scale and a large offset', () => {
    assertProperty((xValues, yValues, coefficient) => {
      const transformedValues = xValues.map((x) => 3 * x + 1e9);
      expect(computePearsonCorrelation(transformedValues, yValues)).toBeCloseTo(coefficient, 9);
    });
  });

  it('changes sign when one series is negated', () => {
    assertProperty((xValues, yValues, coefficient) => {
      const negatedValues = xValues.map((x) => -x);
      expect(computePearsonCorrelation(negatedValues, yValues)).toBeCloseTo(-coefficient, 12);
    });
  });

  it('is 1 for a series and itself', () => {
    assertProperty((xValues) => {
      expect(computePearsonCorrelation(xValues, xValues)).toBeCloseTo(1, 12);
    });
  });
});

describe('isZeroInConfidenceInterval', () => {
  // Tables of Pearson's r give two-sided 5% critical values of 0.532, 0.361 and 0.207.
  it.each([
    [0.52, 14, true],
    [0.54, 14, false],
    [-0.35, 30, true],
    [-0.37, 30, false],
    [0.2, 90, true],
    [0.22, 90, false],
    [1, 14, false],
  ])('for r = %d over %d days is %s', (coefficient, sampleSize, expected) => {
    expect(isZeroInConfidenceInterval(coefficient, sampleSize)).toBe(expected);
  });
});

describe('computeRatingStatistics', () => {
  it('leaves an unanswered day out of the average', () => {
    expect(computeRatingStatistics([4, null, 2])).toMatchObject({
      average: 3,
      answeredDayCount: 2,
      minimum: 2,
      maximum: 4,
    });
  });

  it('counts a rating of 0', () => {
    expect(computeRatingStatistics([4, 0, 2]).average).toBe(2);
  });

  it('compares the later half of the answers with the earlier half', () => {
    expect(computeRatingStatistics([null, null, null, null, 1, 2, 0, 4, null, 4]).change).toBe(2.5);
  });

  it('reports no change from three answers', () => {
    expect(computeRatingStatistics([1, 3, 5]).change).toBeNull();
  });

  it('returns null without an answer', () => {
    expect(computeRatingStatistics([null, null])).toBeNull();
  });
});
