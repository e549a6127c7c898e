import { addDays, getWeekday } from '../dates';

const EVENING_START_TIME = '17:00';

/** Returns when the session is, on `therapyDay` and the evening before. `time` is the local `HH:mm`. */
export function findUpcomingSession(
  therapyDay: number,
  today: string,
  time: string,
): 'today' | 'tomorrow' | 'none' {
  if (getWeekday(today) === therapyDay) return 'today';
  const isEveningBefore =
    getWeekday(addDays(today, 1)) === therapyDay && time >= EVENING_START_TIME;
  return isEveningBefore ? 'tomorrow' : 'none';
}
