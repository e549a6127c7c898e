import { countDaysBetween, getMonth, MINUTE_MS, type DateRange } from '@midpath/core';
import dayjs from 'dayjs';
import { BackendError } from '@/services/backend/Backend';
import { getCachedText } from './getCachedText';
import { i18n } from './i18n';
import { getRegionalFormat } from './regionalFormat';

/** Every weekday, in storage order. To show them, use `listWeekdays`. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// No-break spaces keep a date on one line. A whole weekday's name can wrap, since large text leaves no room for it.
const MONTH_FIRST_FORMATS = {
  /** Sat, Jan 9 */
  short: 'ddd,\u00a0MMM\u00a0D',
  /** Saturday, January 9 */
  long: 'dddd, MMMM\u00a0D',
  monthDay: 'MMM\u00a0D',
  monthDayYear: 'MMM\u00a0D,\u00a0YYYY',
  monthYear: 'MMMM YYYY',
  month: 'MMM',
  weekday: 'dddd',
  day: 'D',
};

type DateFormat = keyof typeof MONTH_FIRST_FORMATS;

const DAY_FIRST_FORMATS: Partial<Record<DateFormat, string>> = {
  short: 'ddd\u00a0D\u00a0MMM',
  long: 'dddd D\u00a0MMMM',
  monthDay: 'D\u00a0MMM',
  monthDayYear: 'D\u00a0MMM\u00a0YYYY',
};

/** Without its years, a longer range could be read as a short one. */
const MAX_YEARLESS_RANGE_DAY_COUNT = 300;

/** Formats a `YYYY-MM-DD` local date, with the day and month in the phone's order. */
export function formatDate(date: string, format: DateFormat): string {
  const dayFirstFormat = getRegionalFormat().isDayFirst ? DAY_FIRST_FORMATS[format] : undefined;
  return dayjs(date).format(dayFirstFormat ?? MONTH_FIRST_FORMATS[format]);
}

/** Returns "Sat, Jan 9", or "Jan 9, 2024" for a date in another year than `today`. */
export function formatDateWithContext(date: string, today: string): string {
  return formatDate(date, dayjs(date).isSame(today, 'year') ? 'short' : 'monthDayYear');
}

/** Names a day in a calendar for a screen reader. */
export function describeDay(date: string, isFilled: boolean): string {
  const name = formatDate(date, 'long');
  return isFilled ? i18n.t('filledDay', { date: name }) : name;
}

/** Returns "Jan 3", "Jan 3 – 9" or "Dec 28 – Jan 3". A long range also has its years. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  function joinDates(startFormat: DateFormat, endFormat: DateFormat): string {
    return `${formatDate(startDate, startFormat)}\u00a0– ${formatDate(endDate, endFormat)}`;
  }

  if (startDate === endDate) return formatDate(startDate, 'monthDay');
  if (countDaysBetween(startDate, endDate) > MAX_YEARLESS_RANGE_DAY_COUNT)
    return joinDates('monthDayYear', 'monthDayYear');
  if (getMonth(startDate) !== getMonth(endDate)) return joinDates('monthDay', 'monthDay');
  return getRegionalFormat().isDayFirst
    ? joinDates('day', 'monthDay')
    : joinDates('monthDay', 'day');
}

/** Returns the day on which the phone's calendar starts a week, 0 (Sunday) to 6. */
export function getFirstWeekday(): number {
  return getRegionalFormat().firstWeekday;
}

/** Returns the weekdays in the order of the phone's calendar. */
export function listWeekdays(): number[] {
  return WEEKDAYS.map((offset) => (getFirstWeekday() + offset) % WEEKDAYS.length);
}

const weekdayNames: Record<string, string[]> = {};

export function formatWeekday(weekday: number, format: 'long' | 'short' | 'initial'): string {
  const pattern = format === 'long' ? 'dddd' : 'ddd';
  weekdayNames[pattern] ??= WEEKDAYS.map((day) => dayjs().day(day).format(pattern));
  const name = weekdayNames[pattern][weekday] ?? '';
  return format === 'initial' ? name.charAt(0) : name;
}

/** Formats an `HH:mm` time of day. */
export function formatTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : dayjs(`2000-01-01T${time}`).format('h:mm\u00a0A');
}

/** Formats `value` with exactly `fractionDigitCount` decimals or, without it, with up to two. */
export function formatNumber(value: number, fractionDigitCount?: number): string {
  const text =
    fractionDigitCount === undefined
      ? String(Number(value.toFixed(2)))
      : value.toFixed(fractionDigitCount);
  return text.replace('.', getRegionalFormat().decimalMark);
}

/** Groups an integer's digits: with commas or, where a comma is the decimal mark, with spaces. */
export function formatCount(count: number): string {
  const separator = getRegionalFormat().decimalMark === ',' ? '\u00a0' : ',';
  return String(count).replace(/\B(?=(\d{3})+$)/g, separator);
}

export function getMoodLabel(mood: number): string {
  return getCachedText('moodLabels', { returnObjects: true })[mood] ?? '';
}

export function getSkillRatingLabel(rating: number): string {
  return getCachedText('skillRatingLabels', { returnObjects: true })[rating] ?? '';
}

/** Describes the failures that any request can have. Check for a callable's own reasons first. */
export function getRequestErrorMessage(error: unknown): string {
  if (!(error instanceof BackendError)) return i18n.t('requestErrors.unexpected');
  switch (error.reason) {
    case 'offline':
      return i18n.t('requestErrors.unreachable');
    case 'timeout':
    case 'unreachable':
      return i18n.t(`requestErrors.${error.reason}`);
    case 'rateLimited': {
      const minuteCount = Math.ceil((error.retryAfterMs ?? MINUTE_MS) / MINUTE_MS);
      return minuteCount > 90
        ? i18n.t('requestErrors.rateLimitedHours', { count: Math.ceil(minuteCount / 60) })
        : i18n.t('requestErrors.rateLimitedMinutes', { count: minuteCount });
    }
    default:
      return i18n.t('requestErrors.unexpected');
  }
}
