import type { DailyValues } from '../week/cardTable';

/** The two-sided 95% quantile of the standard normal distribution. */
const Z_SCORE_95 = 1.959964;
/** With fewer answers, a change would compare two single days. */
const MIN_CHANGE_ANSWER_COUNT = 4;

export interface RatingStatistics {
  answeredDayCount: number;
  average: number;
  minimum: number;
  maximum: number;
  /** The average of the later half of the answers minus that of the earlier half. */
  change: number | null;
}

export function computeSum(values: readonly number[]): number {
  // On Hermes, a callback per element costs more than the arithmetic.
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += values[index] as number;
  return sum;
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function listAnswers(values: DailyValues): number[] {
  return values.filter((value) => value !== null);
}

function computeChange(answers: number[]): number | null {
  if (answers.length < MIN_CHANGE_ANSWER_COUNT) return null;
  const halfCount = Math.floor(answers.length / 2);
  return computeMean(answers.slice(-halfCount)) - computeMean(answers.slice(0, halfCount));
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
    change: computeChange(answers),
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
