import { computeMean, computeSum } from './statistics';

/** Covers a run of hard days, a weekly pattern and part of a slow trend. */
const MAX_AUTOCORRELATION_LAG = 28;

function listDeviations(values: readonly number[]): number[] {
  const mean = computeMean(values);
  return values.map((value) => value - mean);
}

function sumLaggedProducts(deviations: readonly number[], lag: number): number {
  const { length } = deviations;
  let sum = 0;
  for (let index = lag; index < length; index += 1)
    sum += (deviations[index] as number) * (deviations[index - lag] as number);
  return sum;
}

function sumSquaredDeviations(values: readonly number[]): number {
  return sumLaggedProducts(listDeviations(values), 0);
}

/** Returns the two-sided p-value of Student's t, by Abramowitz and Stegun 26.7.3 and 26.7.4. */
export function computeStudentPValue(tStatistic: number, degreesOfFreedom: number): number {
  const angle = Math.atan(Math.abs(tStatistic) / Math.sqrt(degreesOfFreedom));
  const cosine = Math.cos(angle);
  const firstPower = degreesOfFreedom % 2;
  let term = cosine ** firstPower;
  let sum = 0;
  for (let power = firstPower; power <= degreesOfFreedom - 2; power += 2) {
    sum += term;
    term *= (cosine * cosine * (power + 1)) / (power + 2);
  }
  const series = Math.sin(angle) * sum;
  return 1 - (firstPower === 0 ? series : (2 / Math.PI) * (angle + series));
}

/**
 * Returns the two-sided p-value for the difference between two means. Rare urges are mostly 0, which
 * makes Welch's test too lenient, so this takes the larger of Welch's and the pooled variance, and
 * the smaller group's degrees of freedom.
 */
export function computeMeanDifferencePValue(
  firstValues: readonly number[],
  secondValues: readonly number[],
  varianceInflation = 1,
): number {
  const [firstCount, secondCount] = [firstValues.length, secondValues.length];
  const firstSquares = sumSquaredDeviations(firstValues);
  const secondSquares = sumSquaredDeviations(secondValues);
  const welchVariance =
    firstSquares / (firstCount - 1) / firstCount + secondSquares / (secondCount - 1) / secondCount;
  const pooledVariance =
    ((firstSquares + secondSquares) / (firstCount + secondCount - 2)) *
    (1 / firstCount + 1 / secondCount);

  const difference = computeMean(firstValues) - computeMean(secondValues);
  if (difference === 0) return 1;
  const standardError = Math.sqrt(Math.max(welchVariance, pooledVariance) * varianceInflation);
  return computeStudentPValue(difference / standardError, Math.min(firstCount, secondCount) - 1);
}

/**
 * Returns the factor, at least 1, by which the similarity of neighboring days multiplies the variance
 * of an association between two series in date order (Bartlett's formula).
 */
export function computeVarianceInflation(
  xValues: readonly number[],
  yValues: readonly number[],
): number {
  const xDeviations = listDeviations(xValues);
  const yDeviations = listDeviations(yValues);
  const multiplyAutocovariances = (lag: number): number =>
    sumLaggedProducts(xDeviations, lag) * sumLaggedProducts(yDeviations, lag);
  const maxLag = Math.min(MAX_AUTOCORRELATION_LAG, xValues.length / 4);
  let sum = 0;
  for (let lag = 1; lag <= maxLag; lag += 1) sum += multiplyAutocovariances(lag);
  return Math.max(1, 1 + (2 * sum) / multiplyAutocovariances(0));
}

/** Returns the residuals of the least-squares line through `values`, which are in date order. */
export function removeLinearTrend(values: readonly number[]): number[] {
  const deviations = listDeviations(values);
  const positions = listDeviations([...values.keys()]);
  const slope =
    computeSum(deviations.map((deviation, index) => deviation * (positions[index] as number))) /
    sumLaggedProducts(positions, 0);
  return deviations.map((deviation, index) => deviation - slope * (positions[index] as number));
}
