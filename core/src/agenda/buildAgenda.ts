import { isSkillHelpful, isStrongRating } from '../card/ratings';
import { ALL_DATES } from '../dates';
import type { HomeworkItem } from '../homework/schemas';
import type { CardTable, RecordedActivity } from '../week/cardTable';
import { listUrgeSeries } from '../week/targetSeries';
import { getRangeOfDates } from '../week/weeks';
import { listTargetLines, type AgendaRank, type AgendaTargetLine } from './targetLines';

export const MEDICATION_ACTIVITY_ID = 'medication';

const MIN_LISTED_MISSED_DAY_COUNT = 3;

type AgendaHomework = Pick<HomeworkItem, 'title' | 'dueDate' | 'completedDate'>;

export interface AgendaInput {
  /** The week's days up to `today`. */
  week: CardTable;
  lastWeek: CardTable;
  today: string;
  /** The first date on which a card was expected. An earlier blank day is not a missed card. */
  firstDate?: string;
  homeworkItems?: readonly AgendaHomework[];
  /** Defaults to the built-in activity's id. */
  isMedication?: (activity: RecordedActivity) => boolean;
}

export type AgendaLine =
  | AgendaTargetLine
  | { type: 'noSafetyAnswers' }
  | { type: 'missedCards'; dates: string[] }
  | { type: 'openHomework'; title: string; dueDate: string }
  | { type: 'missedMedication'; label: string; dates: string[] };

export interface WeekSuccesses {
  /** Urges at 4 or 5 that were answered "didn't act". Each is one target on one day. */
  resistedUrgeCount: number;
  /** Most often helpful first. */
  helpfulSkills: { label: string; dayCount: number }[];
  completedHomeworkCount: number;
}

export interface Agenda extends Record<AgendaRank, AgendaLine[]> {
  dayCount: number;
  /** The days from `firstDate` without a card, `today` included. */
  blankDates: string[];
  successes: WeekSuccesses;
}

/** A card for `today` can still be filled in, so it does not count as missed. */
function listMissedCardLines(blankDates: string[], today: string): AgendaLine[] {
  const dates = blankDates.filter((date) => date < today);
  return dates.length >= MIN_LISTED_MISSED_DAY_COUNT ? [{ type: 'missedCards', dates }] : [];
}

function listOpenHomeworkLines({ week, homeworkItems = [] }: AgendaInput): AgendaLine[] {
  const { endDate } = getRangeOfDates(week.dates);
  return homeworkItems
    .filter(({ dueDate }) => week.dates.includes(dueDate))
    .filter(({ completedDate }) => completedDate === null || completedDate > endDate)
    .map(({ title, dueDate }) => ({ type: 'openHomework', title, dueDate }));
}

/** Only an explicit "No" counts as a day without medication. */
function listMissedMedicationLines({
  week,
  isMedication = ({ activityId }) => activityId === MEDICATION_ACTIVITY_ID,
}: AgendaInput): AgendaLine[] {
  return week.activities
    .filter(({ unit, values }) => unit === 'toggle' && values.includes(0))
    .filter(isMedication)
    .map(({ label, values }) => ({
      type: 'missedMedication',
      label,
      dates: week.dates.filter((_, dayIndex) => values[dayIndex] === 0),
    }));
}

function summarizeSuccesses({ week, homeworkItems = [] }: AgendaInput): WeekSuccesses {
  return {
    resistedUrgeCount: listUrgeSeries(week).flatMap(({ ratings, acted }) =>
      ratings.filter((rating, dayIndex) => isStrongRating(rating) && acted[dayIndex] === false),
    ).length,
    helpfulSkills: week.skills
      .map(({ label, ratings }) => ({ label, dayCount: ratings.filter(isSkillHelpful).length }))
      .filter(({ dayCount }) => dayCount > 0)
      .sort((left, right) => right.dayCount - left.dayCount),
    completedHomeworkCount: homeworkItems.filter(
      ({ completedDate }) => completedDate !== null && week.dates.includes(completedDate),
    ).length,
  };
}

/** Returns what a session should cover. `lifeThreatening` is never empty, so blanks cannot read as safe. */
export function buildAgenda(input: AgendaInput): Agenda {
  const { week, lastWeek, today, firstDate = ALL_DATES.startDate } = input;
  const targetLines = listTargetLines(week, lastWeek);
  const listLines = (rank: AgendaRank): AgendaLine[] =>
    targetLines.filter((line) => line.rank === rank);
  const safetyLines = listLines('lifeThreatening');
  const blankDates = week.dates.filter(
    (date, dayIndex) => date >= firstDate && week.entries[dayIndex] === null,
  );
  return {
    lifeThreatening: safetyLines.length > 0 ? safetyLines : [{ type: 'noSafetyAnswers' }],
    therapyInterfering: [
      ...listLines('therapyInterfering'),
      ...listMissedCardLines(blankDates, today),
      ...listOpenHomeworkLines(input),
    ],
    qualityOfLife: [...listLines('qualityOfLife'), ...listMissedMedicationLines(input)],
    dayCount: week.dates.length,
    blankDates,
    successes: summarizeSuccesses(input),
  };
}
