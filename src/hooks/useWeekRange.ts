import { getWeekday, getWeekRange, type DateRange } from '@midpath/core';
import { useToday } from '@/hooks';
import { useUser } from '@/store';

/** Returns the weekday on which a week ends. Without a therapy day, the current week ends today. */
export function useLastWeekday(): number {
  const today = useToday();
  return useUser().therapyDay ?? getWeekday(today);
}

/** Returns the week that contains `date`. */
export function useWeekRange(date: string): DateRange {
  return getWeekRange(date, useLastWeekday());
}
