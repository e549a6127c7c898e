import { addDays, getRangeEndingOn, getWeekday, type DateRange } from '../dates';

const WEEK_DAY_COUNT = 7;

/** Returns the seven days that contain `date` and end on `lastWeekday`, 0 (Sunday) to 6. */
export function getWeekRange(date: string, lastWeekday: number): DateRange {
  const remainingDayCount = (lastWeekday - getWeekday(date) + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  return getRangeEndingOn(addDays(date, remainingDayCount), WEEK_DAY_COUNT);
}

/** Returns the whole weeks that overlap `range`, oldest first. */
export function listWeekRanges(range: DateRange, lastWeekday: number): DateRange[] {
  const weeks: DateRange[] = [];
  let week = getWeekRange(range.startDate, lastWeekday);
  while (week.startDate <= range.endDate) {
    weeks.push(week);
    week = getWeekRange(addDays(week.endDate, 1), lastWeekday);
  }
  return weeks;
}
