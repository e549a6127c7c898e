import { getWeekday, getWeekRange, type DateRange } from '@midpath/core';
import { useToday } from '@/hooks';
import { useUser } from '@/store';

/** Returns the week that contains `date`. Without a therapy day, the current week ends today. */
export function useWeekRange(date: string): DateRange {
  const today = useToday();
  return getWeekRange(date, useUser().therapyDay ?? getWeekday(today));
}
