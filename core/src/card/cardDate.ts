import {
  addDays,
  DAY_MS,
  getLocalDate,
  getLocalTime,
  getWeekday,
  listDates,
  type DateRange,
} from '../dates';
import type { Reminder } from '../reminders/schemas';
import { isLiveRow } from '../rows/row';
import type { DiaryEntry } from './schemas';

/** The local time at which the previous day's evening ends. */
const EVENING_END_TIME = '04:00';

/** Returns the day before `date` until `EVENING_END_TIME`, and `date` from then on. */
export function getEveningDateAt(date: string, time: string): string {
  return time < EVENING_END_TIME ? addDays(date, -1) : date;
}

export function getEveningDate(now: number, timeZone: string): string {
  const instant = new Date(now);
  return getEveningDateAt(getLocalDate(instant, timeZone), getLocalTime(instant, timeZone));
}

export interface CardDateContext {
  now: number;
  timeZone: string;
  findEntry: (date: string) => DiaryEntry | undefined;
  reminders: readonly Reminder[];
  /** True if a tap on a diary reminder opens the card. */
  isReminderTap?: boolean;
}

/** Returns 0 for a card that is absent or deleted, or has only voice check-ins. */
function getLastEditTime(entry: DiaryEntry | undefined): number {
  return entry && isLiveRow(entry) && entry.source !== 'voice' ? entry.updatedAt : 0;
}

function wasDiaryReminderDue(reminder: Reminder, date: string, timeZone: string): boolean {
  return (
    reminder.type === 'diary' &&
    reminder.enabled &&
    isLiveRow(reminder) &&
    reminder.days.includes(getWeekday(date)) &&
    getLocalDate(new Date(reminder.createdAt), timeZone) <= date
  );
}

/**
 * Returns the date that an answer given at `now` belongs to. Until the evening ends, that is
 * yesterday if its card was begun or reminded about, unless today's card was edited more recently.
 */
export function getOpenCardDate(context: CardDateContext): string {
  const { now, timeZone, findEntry, reminders, isReminderTap = false } = context;
  const today = getLocalDate(new Date(now), timeZone);
  const eveningDate = getEveningDate(now, timeZone);
  if (eveningDate === today || isReminderTap) return eveningDate;

  const eveningEditTime = getLastEditTime(findEntry(eveningDate));
  if (getLastEditTime(findEntry(today)) > eveningEditTime) return today;
  const isEveningCardOpen =
    now - eveningEditTime < DAY_MS ||
    reminders.some((reminder) => wasDiaryReminderDue(reminder, eveningDate, timeZone));
  return isEveningCardOpen ? eveningDate : today;
}

/** Returns the latest date of `range` that has no card. */
export function findLatestMissedDate(
  range: DateRange,
  filledDates: readonly string[],
): string | undefined {
  return listDates(range)
    .filter((date) => !filledDates.includes(date))
    .pop();
}
