import {
  computeRatingStatistics,
  getRangeOfDates,
  splitIntoWeeks,
  type DailyValues,
  type DateRange,
  type RatingStatistics,
} from '@midpath/core';
import { useMemo } from 'react';
import type { ChartPoint } from '@/components/charts';
import { useLastWeekday } from '@/hooks';

const MAX_DAILY_POINT_COUNT = 30;

/** The scale of mood and of every target. */
export const RATING_RANGE = { minimum: 0, maximum: 5 };

export interface RatingSeries {
  dates: string[];
  ratings: DailyValues;
  acted?: DailyValues<boolean>;
}

/** One day, or one week's average. */
export interface RatingPoint extends ChartPoint {
  period: DateRange;
  statistics: RatingStatistics | null;
  actedDayCount: number;
}

export function useRatingPoints({ dates, ratings, acted }: RatingSeries): {
  points: RatingPoint[];
  isWeekly: boolean;
} {
  const lastWeekday = useLastWeekday();
  const isWeekly = dates.length > MAX_DAILY_POINT_COUNT;
  const points = useMemo(() => {
    const splitValues = <Value>(values: Value[]): Value[][] =>
      isWeekly
        ? splitIntoWeeks(values, getRangeOfDates(dates).startDate, lastWeekday)
        : values.map((value) => [value]);
    const ratingGroups = splitValues(ratings);
    const actedGroups = splitValues(acted ?? []);
    return splitValues(dates).map((groupDates, index) => {
      const statistics = computeRatingStatistics(ratingGroups[index] ?? []);
      const actedDayCount = actedGroups[index]?.filter(Boolean).length ?? 0;
      return {
        period: getRangeOfDates(groupDates),
        statistics,
        actedDayCount,
        value: statistics?.average ?? null,
        range: isWeekly ? statistics : null,
        isMarked: actedDayCount > 0,
      };
    });
  }, [dates, ratings, acted, isWeekly, lastWeekday]);
  return { points, isWeekly };
}
