import type { TargetItem } from '../card/edits';
import { MIN_STRONG_RATING } from '../card/ratings';
import { pickTargetDetails, type TargetDetails } from '../card/schemas';
import { getTargetGroup } from '../card/targetGroups';
import {
  getTargetKey,
  type CardTable,
  type DailyValues,
  type TargetSeries,
} from '../week/cardTable';
import { computeActedTotal } from '../week/targetSeries';

/** DBT's target hierarchy, in the order in which a therapist reads it. */
export const AGENDA_RANKS = ['lifeThreatening', 'therapyInterfering', 'qualityOfLife'] as const;

export type AgendaRank = (typeof AGENDA_RANKS)[number];

export const MIN_LISTED_RATINGS: Record<AgendaRank, number> = {
  lifeThreatening: 3,
  therapyInterfering: 3,
  qualityOfLife: MIN_STRONG_RATING,
};

/** A life-threatening target is also listed when its highest rating is this far above last week's. */
const MIN_LISTED_INCREASE = 2;

export interface WeekFigures {
  highestRating: number | null;
  actedDayCount: number;
}

export interface AgendaTargetLine {
  type: 'target';
  target: TargetItem;
  rank: AgendaRank;
  /** False for a life-threatening target that meets no rule. It has a line all the same. */
  meetsRule: boolean;
  /** Null if no day is rated. */
  highestRating: number | null;
  highestDates: string[];
  ratedDayCount: number;
  /** The days rated at or above `MIN_LISTED_RATINGS[rank]`. */
  elevatedDayCount: number;
  actedDates: string[];
  actedTotal: number | null;
  /** Among the days that the line reports, those answered "didn't act" and those without that answer. */
  notActedDates: string[];
  unstatedDates: string[];
  lastWeek: WeekFigures;
  /** Last week's answers to this target under each other label or kind. */
  lastWeekByOtherLabel: (WeekFigures & { label: string })[];
}

function getAgendaRank({ isSafetyRelated, isTherapyInterfering }: TargetDetails): AgendaRank {
  if (isSafetyRelated) return 'lifeThreatening';
  return isTherapyInterfering ? 'therapyInterfering' : 'qualityOfLife';
}

function findHighestRating(ratings: DailyValues): number | null {
  const answers = ratings.filter((rating) => rating !== null);
  return answers.length === 0 ? null : Math.max(...answers);
}

function meetsListingRule(series: TargetSeries, previousHighestRating: number | null): boolean {
  if (series.acted.includes(true)) return true;
  const rank = getAgendaRank(series);
  const highestRating = findHighestRating(series.ratings);
  if (highestRating === null) return false;
  if (rank === 'qualityOfLife' && getTargetGroup(series) !== 'urges') return false;
  const increase = highestRating - (previousHighestRating ?? highestRating);
  return (
    highestRating >= MIN_LISTED_RATINGS[rank] ||
    (rank === 'lifeThreatening' && increase >= MIN_LISTED_INCREASE)
  );
}

function computeWeekFigures(series: TargetSeries | undefined): WeekFigures {
  return {
    highestRating: findHighestRating(series?.ratings ?? []),
    actedDayCount: series?.acted.filter(Boolean).length ?? 0,
  };
}

/** `previousSeries` are last week's series with the same `targetId`. */
function buildTargetLine(
  series: TargetSeries,
  previousSeries: TargetSeries[],
  dates: string[],
): AgendaTargetLine {
  const { ratings, acted } = series;
  const rank = getAgendaRank(series);
  const highestRating = findHighestRating(ratings);
  const previousHighestRating = findHighestRating(previousSeries.flatMap((other) => other.ratings));
  const sameLabelSeries = previousSeries.find(
    (other) => getTargetKey(other) === getTargetKey(series),
  );
  const meetsRule = meetsListingRule(series, previousHighestRating);
  const listDatesRatedFrom = (minimum: number): string[] =>
    dates.filter((_, dayIndex) => (ratings[dayIndex] ?? -1) >= minimum);
  const reportedDates = listDatesRatedFrom(
    meetsRule ? Math.min(highestRating ?? 0, MIN_LISTED_RATINGS[rank]) : 0,
  );
  const listReportedDates = (answer: boolean | null): string[] =>
    reportedDates.filter((date) => acted[dates.indexOf(date)] === answer);

  return {
    type: 'target',
    target: { ...pickTargetDetails(series), id: series.targetId },
    rank,
    meetsRule,
    highestRating,
    highestDates: listDatesRatedFrom(highestRating ?? 0),
    ratedDayCount: listDatesRatedFrom(0).length,
    elevatedDayCount: listDatesRatedFrom(MIN_LISTED_RATINGS[rank]).length,
    actedDates: dates.filter((_, dayIndex) => acted[dayIndex]),
    actedTotal: computeActedTotal(series),
    notActedDates: listReportedDates(false),
    unstatedDates: series.kind === 'behaviour' ? listReportedDates(null) : [],
    lastWeek: computeWeekFigures(sameLabelSeries),
    lastWeekByOtherLabel: previousSeries
      .filter((other) => other !== sameLabelSeries)
      .map((other) => ({ label: other.label, ...computeWeekFigures(other) })),
  };
}

/** Returns the targets that meet a rule, and then the other life-threatening ones. */
export function listTargetLines(week: CardTable, lastWeek: CardTable): AgendaTargetLine[] {
  const lines = week.targets.map((series) => {
    const previousSeries = lastWeek.targets.filter(({ targetId }) => targetId === series.targetId);
    return buildTargetLine(series, previousSeries, week.dates);
  });
  return [
    ...lines.filter(({ meetsRule }) => meetsRule),
    ...lines.filter(({ meetsRule, rank }) => !meetsRule && rank === 'lifeThreatening'),
  ];
}
