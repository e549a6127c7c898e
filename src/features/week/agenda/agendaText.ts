import {
  getWeekday,
  MIN_LISTED_RATINGS,
  type AgendaLine,
  type AgendaTargetLine,
  type WeekFigures,
  type WeekSuccesses,
} from '@midpath/core';
import { formatUrgeLabel, formatWeekday, getCachedText, i18n } from '@/i18n';

const MAX_LONG_WEEKDAY_COUNT = 2;
const MAX_NAMED_SKILL_COUNT = 3;

export interface AgendaText {
  title: string;
  /** The days acted on, which lead the details in bold. */
  actedText?: string;
  details: string;
}

function joinDetails(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatDays(dates: readonly string[]): string {
  const format = dates.length > MAX_LONG_WEEKDAY_COUNT ? 'short' : 'long';
  return dates.map((date) => formatWeekday(getWeekday(date), format)).join(', ');
}

function describeLastWeekFigures({
  highestRating: rating,
  actedDayCount: count,
}: WeekFigures): string {
  return rating === null
    ? getCachedText('agenda:target.lastWeekUnrated', { count })
    : getCachedText('agenda:target.lastWeekHighest', { count, rating });
}

/** A renamed target can mean something else now, so a figure from another label names that label. */
function describeLastWeek({ lastWeek, lastWeekByOtherLabel }: AgendaTargetLine): string {
  const hasAnswers = lastWeek.highestRating !== null || lastWeek.actedDayCount > 0;
  return joinDetails([
    (hasAnswers || lastWeekByOtherLabel.length === 0) && describeLastWeekFigures(lastWeek),
    ...lastWeekByOtherLabel.map(({ label, ...figures }) =>
      i18n.t('agenda:target.otherLabel', { label, figures: describeLastWeekFigures(figures) }),
    ),
  ]);
}

/** Covers the elevated days that are not among those of the highest rating. */
function describeElevatedDays({
  rank,
  elevatedDayCount,
  highestDates,
}: AgendaTargetLine): string | false {
  return (
    elevatedDayCount > highestDates.length &&
    getCachedText('agenda:target.elevatedDays', {
      elevatedDayCount,
      rating: MIN_LISTED_RATINGS[rank],
    })
  );
}

/** "Didn't act" without days appears only if it holds for every day that the line reports. */
function describeNotActed({ notActedDates, unstatedDates }: AgendaTargetLine): string | false {
  if (unstatedDates.length === 0)
    return notActedDates.length > 0 && getCachedText('agenda:target.notActed');
  if (notActedDates.length === 0) return getCachedText('agenda:target.unstated');
  return getCachedText('agenda:target.partlyUnstated', {
    count: notActedDates.length,
    days: formatDays(unstatedDates),
  });
}

/** A life-threatening target's highest rating says nothing about its unrated days. */
function describePartialRating(
  { rank, ratedDayCount }: AgendaTargetLine,
  dayCount: number,
): string | false {
  return (
    rank === 'lifeThreatening' &&
    ratedDayCount < dayCount &&
    getCachedText('agenda:target.partlyRated', { ratedDayCount, count: dayCount })
  );
}

function describeActedTarget(line: AgendaTargetLine, dayCount: number): AgendaText {
  const { target, highestRating: rating, actedTotal: total, unstatedDates } = line;
  const days = formatDays(line.actedDates);
  const highestDays = formatDays(line.highestDates);
  const reachedKey = highestDays === days ? 'reachedSameDay' : 'reachedOn';
  return {
    title: target.label,
    actedText:
      total === null
        ? getCachedText('agenda:target.acted', { days })
        : getCachedText('agenda:target.actedTotal', { days, count: total }),
    details: joinDetails([
      rating !== null &&
        getCachedText(`agenda:target.${reachedKey}`, { rating, days: highestDays }),
      describeElevatedDays(line),
      unstatedDates.length > 0 &&
        getCachedText('agenda:target.unstatedOn', { days: formatDays(unstatedDates) }),
      describePartialRating(line, dayCount),
      describeLastWeek(line),
    ]),
  };
}

function describeTarget(line: AgendaTargetLine, dayCount: number): AgendaText {
  if (line.actedDates.length > 0) return describeActedTarget(line, dayCount);
  const { highestRating: rating, highestDates, ratedDayCount } = line;
  const label = formatUrgeLabel(line.target);
  if (rating === null) {
    return {
      title: i18n.t('agenda:target.unanswered', { label }),
      details: joinDetails([getCachedText('agenda:target.unknown'), describeLastWeek(line)]),
    };
  }
  const dayDetails = line.meetsRule
    ? [formatDays(highestDates), describeElevatedDays(line)]
    : [getCachedText('agenda:target.ratedDays', { ratedDayCount, count: dayCount })];
  return {
    title: i18n.t(line.meetsRule ? 'agenda:target.reached' : 'agenda:target.highest', {
      label,
      rating,
    }),
    details: joinDetails([
      ...dayDetails,
      describeNotActed(line),
      line.meetsRule && describePartialRating(line, dayCount),
      describeLastWeek(line),
    ]),
  };
}

/** `dayCount` is the number of days that the agenda covers. */
export function describeAgendaLine(line: AgendaLine, dayCount: number): AgendaText {
  switch (line.type) {
    case 'target':
      return describeTarget(line, dayCount);
    case 'noSafetyAnswers':
      return {
        title: getCachedText('agenda:noSafetyAnswers'),
        details: getCachedText('agenda:target.unknown'),
      };
    case 'missedCards':
      return {
        title: getCachedText('agenda:missedCards', { dayCount: line.dates.length }),
        details: formatDays(line.dates),
      };
    case 'openHomework':
      return {
        title: line.title,
        details: getCachedText('agenda:openHomework', { day: formatDays([line.dueDate]) }),
      };
    case 'missedMedication':
      return {
        title: line.label,
        details: getCachedText('agenda:missedMedication', { days: formatDays(line.dates) }),
      };
  }
}

/** Returns null if the week's data shows nothing that went well. */
export function describeSuccesses(successes: WeekSuccesses): AgendaText | null {
  const { resistedUrgeCount, helpfulSkills, completedHomeworkCount } = successes;
  const otherSkillCount = helpfulSkills.length - MAX_NAMED_SKILL_COUNT;
  const [title, ...details] = [
    resistedUrgeCount > 0 &&
      getCachedText('agenda:successes.resistedUrges', { count: resistedUrgeCount }),
    ...helpfulSkills
      .slice(0, MAX_NAMED_SKILL_COUNT)
      .map(({ label, dayCount }) => i18n.t('agenda:successes.skill', { label, count: dayCount })),
    otherSkillCount > 0 &&
      getCachedText('agenda:successes.otherSkills', { count: otherSkillCount }),
    completedHomeworkCount > 0 &&
      getCachedText('agenda:successes.homework', { count: completedHomeworkCount }),
  ].filter(Boolean);
  return title ? { title, details: joinDetails(details) } : null;
}
