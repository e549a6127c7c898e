import type { DailyValues } from '../week/cardTable';

/** The two-sided 95% quantile of the standard normal distribution. */
const Z_SCORE_95 = 1.959964;

export interface RatingStatistics {
  answeredDayCount: number;
  average: number;
  minimum: number;
  maximum: number;
  /** The average of the range's second half minus that of its first; null if either has no answer. */
  change: number | null;
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function listAnswers(values: DailyValues): number[] {
  return values.filter((value) => value !== null);
}

function computeChange(values: DailyValues): number | null {
  const middleIndex = Math.floor(values.length / 2);
  const earlierAnswers = listAnswers(values.slice(0, middleIndex));
  const laterAnswers = listAnswers(values.slice(middleIndex));
  if (earlierAnswers.length === 0 || laterAnswers.length === 0) return null;
  return computeMean(laterAnswers) - computeMean(earlierAnswers);
}

/** Unanswered days count nowhere. Returns null if no day is answered. */
export function computeRatingStatistics(values: DailyValues): RatingStatistics | null {
  const answers = listAnswers(values);
  if (answers.length === 0) return null;
  return {
    answeredDayCount: answers.length,
    average: computeMean(answers),
    minimum: Math.min(...answers),
    maximum: Math.max(...answers),
    change: computeChange(values),
  };
}

/** Compares the values themselves, because rounding can give a constant series a tiny variance. */
function hasVariance(values: readonly number[]): boolean {
  return values.some((value) => value !== values[0]);
}

/** Returns Pearson's r, from -1 to 1, or null if either series has no variance. */
export function computePearsonCorrelation(xValues: number[], yValues: number[]): number | null {
  if (xValues.length !== yValues.length) {
    throw new RangeError(
      `xValues and yValues must have equal lengths, received ${xValues.length} and ${yValues.length}`,
    );
  }
  if (!hasVariance(xValues) || !hasVariance(yValues)) return null;

  const xMean = computeMean(xValues);
  const yMean = computeMean(yValues);
  let productSum = 0;
  let xSquareSum = 0;
  let ySquareSum = 0;
  for (let index = 0; index < xValues.length; index += 1) {
    const xDeviation = (xValues[index] as number) - xMean;
    const yDeviation = (yValues[index] as number) - yMean;
    productSum += xDeviation * yDeviation;
    xSquareSum += xDeviation * xDeviation;
    ySquareSum += yDeviation * yDeviation;
  }
  // Rounding can take the quotient just past 1.
  return Math.max(-1, Math.min(1, productSum / Math.sqrt(xSquareSum * ySquareSum)));
}

/** Tests the 95% confidence interval of `coefficient`, by Fisher's z-transformation. */
export function isZeroInConfidenceInterval(coefficient: number, sampleSize: number): boolean {
  return Math.abs(Math.atanh(coefficient)) <= Z_SCORE_95 / Math.sqrt(sampleSize - 3);
}
