import { addDays, countDaysBetween, getRangeEndingOn, getWeekday, type DateRange } from '../dates';

export const WEEK_DAY_COUNT = 7;

/** Returns the seven days that contain `date` and end on `lastWeekday`, 0 (Sunday) to 6. */
export function getWeekRange(date: string, lastWeekday: number): DateRange {
  const remainingDayCount = (lastWeekday - getWeekday(date) + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  return getRangeEndingOn(addDays(date, remainingDayCount), WEEK_DAY_COUNT);
}

export function getPreviousWeekRange({ startDate }: DateRange): DateRange {
  return getRangeEndingOn(addDays(startDate, -1), WEEK_DAY_COUNT);
}

/** Splits the daily `values` that begin on `startDate` into weeks. The first and the last can be shorter. */
export function splitIntoWeeks<Value>(
  values: readonly Value[],
  startDate: string,
  lastWeekday: number,
): Value[][] {
  const firstWeekLength =
    countDaysBetween(startDate, getWeekRange(startDate, lastWeekday).endDate) + 1;
  const weeks = [values.slice(0, firstWeekLength)];
  for (let index = firstWeekLength; index < values.length; index += WEEK_DAY_COUNT)
    weeks.push(values.slice(index, index + WEEK_DAY_COUNT));
  return weeks;
}

/** Returns the range of the ascending `dates`, which must not be empty. */
export function getRangeOfDates(dates: readonly string[]): DateRange {
  return { startDate: dates[0] as string, endDate: dates[dates.length - 1] as string };
}
