import { addDays, getWeekday } from '../dates';
import { createSeededRandom } from '../random';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay } from '../reminders/timeOfDay';
import type { AffirmationScheduleFields } from './schemas';

export const MIN_AFFIRMATION_WINDOW_MINUTES = 15;

export interface AffirmationDelivery {
  /** The date on which the window opened. */
  windowDate: string;
  /** From 1 to `perDay`. */
  slot: number;
  date: string;
  time: string;
}

/** A window whose end precedes its start crosses midnight. */
export function countWindowMinutes({
  windowStart,
  windowEnd,
}: Pick<AffirmationScheduleFields, 'windowStart' | 'windowEnd'>): number {
  const minuteCount = parseTimeOfDay(windowEnd) - parseTimeOfDay(windowStart);
  return minuteCount < 0 ? minuteCount + MINUTES_PER_DAY : minuteCount;
}

/** Divides the window into `perDay` equal segments, and draws one minute from each. */
function listWindowDeliveries(
  schedule: AffirmationScheduleFields,
  uid: string,
  windowDate: string,
): AffirmationDelivery[] {
  // The seed makes every phone and the server draw the same times.
  const getRandom = createSeededRandom(`${uid}/${windowDate}`);
  const startMinute = parseTimeOfDay(schedule.windowStart);
  const segmentMinutes = Math.floor(countWindowMinutes(schedule) / schedule.perDay);

  return Array.from({ length: schedule.perDay }, (_, index) => {
    const minute = startMinute + Math.floor((index + getRandom()) * segmentMinutes);
    const date = minute < MINUTES_PER_DAY ? windowDate : addDays(windowDate, 1);
    return { windowDate, slot: index + 1, date, time: formatTimeOfDay(minute) };
  });
}

/** Returns what arrives on the calendar day `date`. A quiet day lasts from midnight to midnight. */
export function listAffirmationDeliveries(
  schedule: AffirmationScheduleFields,
  uid: string,
  date: string,
): AffirmationDelivery[] {
  if (schedule.quietDays.includes(getWeekday(date))) return [];
  return [addDays(date, -1), date]
    .flatMap((windowDate) => listWindowDeliveries(schedule, uid, windowDate))
    .filter((delivery) => delivery.date === date);
}
