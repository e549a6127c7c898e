import type {
  ActivitySeries,
  CardTable,
  DailyValues,
  RecordedActivity,
  RecordedTarget,
  TargetSeries,
} from '../week/cardTable';
import { listUrgeSeries } from '../week/targetSeries';
import {
  computeMeanDifferencePValue,
  computeVarianceInflation,
  removeLinearTrend,
} from './significance';
import { computeMean, listAnswers } from './statistics';

export const MIN_COMPARED_DAY_COUNT = 7;

/** The chance of showing any comparison when no activity has an effect. */
const FAMILY_ERROR_RATE = 0.05;

export interface DayGroup {
  average: number;
  dayCount: number;
}

export interface ActivityComparison {
  activity: RecordedActivity;
  /** Null for mood. */
  target: RecordedTarget | null;
  /** The lowest value of the `upper` days: minutes, or 1 for a toggle's Yes. */
  threshold: number;
  lower: DayGroup;
  upper: DayGroup;
}

interface Candidate
  extends RatingGroups, Pick<ActivityComparison, 'activity' | 'target' | 'threshold'> {
  /** The days on which both were answered, in date order. An indicator is 1 for an upper day. */
  ratings: number[];
  indicators: number[];
}

interface RatingGroups {
  lowerRatings: number[];
  upperRatings: number[];
}

/** Returns the value that splits the days most evenly. It reads no rating, so it cannot favor a result. */
function findSplitThreshold(values: DailyValues): number {
  const answers = listAnswers(values);
  const dayCounts = new Map<number, number>();
  for (const value of answers) dayCounts.set(value, (dayCounts.get(value) ?? 0) + 1);

  let best = { threshold: 0, imbalance: Infinity };
  let lowerDayCount = 0;
  for (const [threshold, dayCount] of [...dayCounts].sort(([left], [right]) => left - right)) {
    const imbalance = Math.abs(lowerDayCount - answers.length / 2);
    if (imbalance < best.imbalance) best = { threshold, imbalance };
    lowerDayCount += dayCount;
  }
  return best.threshold;
}

function splitRatings(ratings: number[], indicators: number[]): RatingGroups {
  return {
    lowerRatings: ratings.filter((_, index) => indicators[index] === 0),
    upperRatings: ratings.filter((_, index) => indicators[index] === 1),
  };
}

function buildCandidate(
  activity: ActivitySeries,
  threshold: number,
  outcome: { target: TargetSeries | null; ratings: DailyValues },
): Candidate {
  const ratings: number[] = [];
  const indicators: number[] = [];
  outcome.ratings.forEach((rating, dayIndex) => {
    const value = activity.values[dayIndex] ?? null;
    if (rating === null || value === null) return;
    ratings.push(rating);
    indicators.push(value >= threshold ? 1 : 0);
  });
  return {
    activity,
    target: outcome.target,
    threshold,
    ratings,
    indicators,
    ...splitRatings(ratings, indicators),
  };
}

function hasEnoughDays({ lowerRatings, upperRatings }: Candidate): boolean {
  return Math.min(lowerRatings.length, upperRatings.length) >= MIN_COMPARED_DAY_COUNT;
}

function getDirection({ lowerRatings, upperRatings }: RatingGroups): number {
  return Math.sign(computeMean(upperRatings) - computeMean(lowerRatings));
}

/**
 * True if the difference's confidence interval, at `1 - errorRate`, excludes 0. Sleep and urges both
 * change over a treatment, so it must still do so without the trend, and allowing for runs of days.
 */
function isSignificant(candidate: Candidate, errorRate: number): boolean {
  const { lowerRatings, upperRatings, indicators, ratings } = candidate;
  if (computeMeanDifferencePValue(lowerRatings, upperRatings) >= errorRate) return false;

  const residuals = removeLinearTrend(ratings);
  const groups = splitRatings(residuals, indicators);
  const inflation = computeVarianceInflation(indicators, residuals);
  return (
    getDirection(groups) === getDirection(candidate) &&
    computeMeanDifferencePValue(groups.lowerRatings, groups.upperRatings, inflation) < errorRate
  );
}

function summarizeDays(ratings: number[]): DayGroup {
  return { average: computeMean(ratings), dayCount: ratings.length };
}

function getDifference({ lower, upper }: ActivityComparison): number {
  return Math.abs(upper.average - lower.average);
}

/**
 * Compares mood and each urge between an activity's lower and upper days. Returns the differences
 * that remain after a Bonferroni correction for every pair with enough days, largest first.
 */
export function compareActivities(table: CardTable): ActivityComparison[] {
  const outcomes = [
    ...listUrgeSeries(table).map((target) => ({ target, ratings: target.ratings })),
    { target: null, ratings: table.moods },
  ];
  const candidates = table.activities
    .flatMap((activity) => {
      const threshold = findSplitThreshold(activity.values);
      return outcomes.map((outcome) => buildCandidate(activity, threshold, outcome));
    })
    .filter(hasEnoughDays);
  return candidates
    .filter((candidate) => isSignificant(candidate, FAMILY_ERROR_RATE / candidates.length))
    .map(({ activity, target, threshold, lowerRatings, upperRatings }) => ({
      activity,
      target,
      threshold,
      lower: summarizeDays(lowerRatings),
      upper: summarizeDays(upperRatings),
    }))
    .sort((left, right) => getDifference(right) - getDifference(left));
}
