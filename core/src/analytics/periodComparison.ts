import { isSkillHelpful, isStrongRating } from '../card/ratings';
import type { CardTable, DailyValues, RecordedTarget } from '../week/cardTable';
import { listUrgeSeries } from '../week/targetSeries';
import { computeMean } from './statistics';

const COMPARED_PERIOD_DAY_COUNT = 28;
export const MIN_PERIOD_ANSWER_COUNT = 14;
/** People skip hard days most, so a period with far fewer answers than the other would look better. */
const MIN_ANSWER_COUNT_RATIO = 2 / 3;

export interface PeriodPair<Value> {
  first: Value;
  latest: Value;
}

export interface DayFrequency {
  dayCount: number;
  answeredDayCount: number;
}

export interface PeriodMeasure {
  measure: 'acted' | 'strongUrge' | 'helpfulSkill';
  /** Null for `helpfulSkill`. */
  target: RecordedTarget | null;
}

export interface FrequencyChange extends PeriodMeasure, PeriodPair<DayFrequency> {
  /** False if unequal numbers of answered days would shift the counts by a day or more. Show shares then. */
  areCountsComparable: boolean;
}

export interface PeriodComparison {
  startDate: string;
  cardCounts: PeriodPair<number>;
  frequencies: FrequencyChange[];
  /** The safety-related measures with too few answers. Their absence would read as none. */
  incomparableSafetyMeasures: PeriodMeasure[];
}

/** Returns each period's answers, or null if they are too few or too unequal to compare. */
function listPeriodAnswers<Value>(
  values: DailyValues<Value>,
  startIndex: number,
): PeriodPair<Value[]> | null {
  const listAnswersFrom = (index: number): Value[] =>
    values.slice(index, index + COMPARED_PERIOD_DAY_COUNT).filter((value) => value !== null);
  const first = listAnswersFrom(startIndex);
  const latest = listAnswersFrom(values.length - COMPARED_PERIOD_DAY_COUNT);
  const requiredCount = Math.max(
    MIN_PERIOD_ANSWER_COUNT,
    MIN_ANSWER_COUNT_RATIO * Math.max(first.length, latest.length),
  );
  return Math.min(first.length, latest.length) >= requiredCount ? { first, latest } : null;
}

function countDays(answers: boolean[]): DayFrequency {
  return { dayCount: answers.filter(Boolean).length, answeredDayCount: answers.length };
}

interface MeasureSeries extends PeriodMeasure {
  values: DailyValues<boolean>;
}

function listMeasures(table: CardTable): MeasureSeries[] {
  const urges = listUrgeSeries(table);
  const targets = table.targets.filter(
    (target) => target.isSafetyRelated || urges.includes(target),
  );
  // No skill has to be rated, so every card answers this, except one from an app without skills.
  const helpedDays = table.entries.map((entry, dayIndex) =>
    entry === null || entry.isImported
      ? null
      : table.skills.some(({ ratings }) => isSkillHelpful(ratings[dayIndex] ?? null)),
  );
  return [
    ...targets.flatMap((target): MeasureSeries[] => [
      { measure: 'acted', target, values: target.acted },
      {
        measure: 'strongUrge',
        target,
        values: target.ratings.map((rating) => (rating === null ? null : isStrongRating(rating))),
      },
    ]),
    { measure: 'helpfulSkill', target: null, values: helpedDays },
  ];
}

function isSafetyMeasure({ measure, target }: PeriodMeasure): boolean {
  if (!target?.isSafetyRelated) return false;
  // Only a behavior has the "acted" question.
  return measure !== 'acted' || target.kind === 'behaviour';
}

function compareMeasure(
  { values, ...measure }: MeasureSeries,
  startIndex: number,
): FrequencyChange | null {
  const answers = listPeriodAnswers(values, startIndex);
  if (!answers) return null;
  const first = countDays(answers.first);
  const latest = countDays(answers.latest);
  if (first.dayCount + latest.dayCount === 0) return null;
  const highestShare = Math.max(
    first.dayCount / first.answeredDayCount,
    latest.dayCount / latest.answeredDayCount,
  );
  const countShift = highestShare * Math.abs(first.answeredDayCount - latest.answeredDayCount);
  return { ...measure, first, latest, areCountsComparable: countShift < 1 };
}

/** Returns the index of the first card, or null if its four weeks overlap the last four. */
function findFirstPeriodIndex({ entries }: CardTable): number | null {
  const index = entries.findIndex((entry) => entry !== null);
  return index >= 0 && entries.length - index >= 2 * COMPARED_PERIOD_DAY_COUNT ? index : null;
}

/** Returns the average mood in the periods of `comparePeriods`, or null if they cannot be compared. */
export function compareMoodAverages(table: CardTable): PeriodPair<number> | null {
  const startIndex = findFirstPeriodIndex(table);
  const moods = startIndex === null ? null : listPeriodAnswers(table.moods, startIndex);
  return moods && { first: computeMean(moods.first), latest: computeMean(moods.latest) };
}

/**
 * Compares the four weeks from the first card of `table` with its last four weeks. Returns null if
 * they overlap or have too few cards. A figure with too few answers, or 0 in both periods, is left out.
 */
export function comparePeriods(table: CardTable): PeriodComparison | null {
  const startIndex = findFirstPeriodIndex(table);
  if (startIndex === null) return null;
  const entries = listPeriodAnswers(table.entries, startIndex);
  if (!entries) return null;
  const measures = listMeasures(table);
  return {
    startDate: table.dates[startIndex] as string,
    cardCounts: { first: entries.first.length, latest: entries.latest.length },
    frequencies: measures.flatMap((measure) => compareMeasure(measure, startIndex) ?? []),
    incomparableSafetyMeasures: measures
      .filter(isSafetyMeasure)
      .filter(({ values }) => listPeriodAnswers(values, startIndex) === null),
  };
}
