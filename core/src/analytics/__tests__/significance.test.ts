import {
  computeMeanDifferencePValue,
  computeStudentPValue,
  computeVarianceInflation,
  removeLinearTrend,
} from '../significance';

// The expected values come from SciPy 1.17 and NumPy.

it.each([
  [0.5, 1, 0.7048327646991335],
  [2.447, 6, 0.04999401437234028],
  [-3, 7, 0.019942126131992536],
  [2.9, 40, 0.006035127187969619],
  [3.5, 181, 0.000585743876384264],
])(
  'gives the p-value of t = %d with %d degrees of freedom',
  (tStatistic, degreesOfFreedom, expected) => {
    expect(computeStudentPValue(tStatistic, degreesOfFreedom)).toBeCloseTo(expected, 12);
  },
);

it('tests a difference with the larger of Welch’s and the pooled variance', () => {
  const pValue = computeMeanDifferencePValue(
    [0, 0, 1, 0, 0, 0, 0],
    [0, 4, 0, 3, 5, 0, 0, 2, 0, 4, 1, 0],
  );

  expect(pValue).toBeCloseTo(0.10154074654860892, 12);
});

it('finds no difference between two constant, equal groups', () => {
  expect(computeMeanDifferencePValue([0, 0, 0], [0, 0, 0])).toBe(1);
});

it('inflates the variance when both series have runs', () => {
  const inflation = computeVarianceInflation(
    [0, 0, 0, 1, 1, 1, 1, 0, 0, 0, 1, 1],
    [1, 2, 2, 4, 5, 4, 3, 1, 0, 1, 3, 4],
  );

  expect(inflation).toBeCloseTo(2.2037037037037037, 12);
});

it('removes a linear trend', () => {
  expect(removeLinearTrend([1, 0, 1, 4])).toEqual([1, -1, -1, 1]);
});
