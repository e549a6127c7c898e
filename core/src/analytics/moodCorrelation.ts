import type { DailyValues } from '../week/cardTable';
import { computePearsonCorrelation, isZeroInConfidenceInterval } from './statistics';

export const MIN_PAIRED_DAY_COUNT = 14;
export const MIN_LINKED_COEFFICIENT = 0.3;
/** Ratings 0 to 3 mean "not used", yet they vary, and so can correlate with mood. */
export const MIN_LINKED_SKILL_USE_COUNT = 3;

/** An r of exactly 0.3 can be computed as 0.29999999999999993. */
const ROUNDING_TOLERANCE = 1e-12;

export interface MoodCorrelation {
  /** Pearson's r. */
  coefficient: number;
  pairedDayCount: number;
  isLinked: boolean;
  /** Linked, but the 95% confidence interval still includes 0. */
  isEarlySign: boolean;
}

/**
 * Pairs each day that has a mood with that day's value, 0 if unanswered. Returns null with fewer
 * than `MIN_PAIRED_DAY_COUNT` pairs, or if either side has no variance.
 */
export function computeMoodCorrelation(
  moods: DailyValues,
  values: DailyValues,
): MoodCorrelation | null {
  const pairedMoods: number[] = [];
  const pairedValues: number[] = [];
  for (let dayIndex = 0; dayIndex < moods.length; dayIndex += 1) {
    const mood = moods[dayIndex] ?? null;
    if (mood === null) continue;
    pairedMoods.push(mood);
    pairedValues.push(values[dayIndex] ?? 0);
  }
  if (pairedMoods.length < MIN_PAIRED_DAY_COUNT) return null;

  const coefficient = computePearsonCorrelation(pairedValues, pairedMoods);
  if (coefficient === null) return null;
  const isLinked = Math.abs(coefficient) >= MIN_LINKED_COEFFICIENT - ROUNDING_TOLERANCE;
  const isEarlySign = isLinked && isZeroInConfidenceInterval(coefficient, pairedMoods.length);
  return { coefficient, pairedDayCount: pairedMoods.length, isLinked, isEarlySign };
}
