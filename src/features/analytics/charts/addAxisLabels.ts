import { getMonth, isDateInRange } from '@midpath/core';
import { listTickIndexes } from '@/components/charts';
import { formatDate } from '@/i18n';
import { RANGE_DAY_COUNTS } from '../ranges';
import type { RatingPoint } from './useRatingPoints';

const DATE_LABEL_COUNT = 3;
const MAX_MONTH_LABEL_COUNT = 5;

/** Returns the weeks in the middle of evenly spaced months. A label at either end would overhang the plot. */
function listMonthIndexes(points: RatingPoint[]): number[] {
  const indexes = points
    .flatMap(({ period }, index) =>
      isDateInRange(`${getMonth(period.endDate)}-15`, period) ? index : [],
    )
    .filter((index) => index > 0 && index < points.length - 1);
  const step = Math.ceil(indexes.length / MAX_MONTH_LABEL_COUNT);
  return indexes.filter((_, monthIndex) => monthIndex % step === 0);
}

/** Labels a few of `points`: with months from 90 days to a year, and otherwise with dates. */
export function addAxisLabels(points: RatingPoint[], dayCount: number): RatingPoint[] {
  const isOverYear = dayCount > RANGE_DAY_COUNTS.year;
  const showsMonths = dayCount >= RANGE_DAY_COUNTS.quarter && !isOverYear;
  const indexes = showsMonths
    ? listMonthIndexes(points)
    : listTickIndexes(points.length, DATE_LABEL_COUNT);
  const dateFormat = isOverYear ? 'monthDayYear' : 'monthDay';
  return points.map((point, index) =>
    indexes.includes(index)
      ? { ...point, label: formatDate(point.period.endDate, showsMonths ? 'month' : dateFormat) }
      : point,
  );
}
