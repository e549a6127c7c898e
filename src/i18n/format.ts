import { MINUTE_MS, type DateRange } from '@midpath/core';
import dayjs from 'dayjs';
import { BackendError } from '@/services/backend/Backend';
import { i18n } from './i18n';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const DATE_FORMATS = {
  /** Sat, Jan 9 */
  short: 'ddd, MMM D',
  /** Saturday, January 9 */
  long: 'dddd, MMMM D',
  monthDay: 'MMM D',
  monthDayYear: 'MMM D, YYYY',
  monthYear: 'MMMM YYYY',
  weekday: 'dddd',
  day: 'D',
};

/** Formats a `YYYY-MM-DD` local date. */
export function formatDate(date: string, format: keyof typeof DATE_FORMATS): string {
  return dayjs(date).format(DATE_FORMATS[format]);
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

/** Returns "Jan 3", "Jan 3 – 9" or "Dec 28 – Jan 3". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate, 'monthDay');
  const endFormat = dayjs(startDate).isSame(endDate, 'month') ? 'day' : 'monthDay';
  return `${formatDate(startDate, 'monthDay')} – ${formatDate(endDate, endFormat)}`;
}

export function formatWeekday(weekday: number, format: 'long' | 'short' | 'initial'): string {
  const name = dayjs()
    .day(weekday)
    .format(format === 'long' ? 'dddd' : 'ddd');
  return format === 'initial' ? name.charAt(0) : name;
}

/** Formats an `HH:mm` time of day. */
export function formatTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : dayjs(`2000-01-01T${time}`).format('h:mm A');
}

/** Formats `value` with exactly `fractionDigitCount` decimals or, without it, with up to two. */
export function formatNumber(value: number, fractionDigitCount?: number): string {
  return fractionDigitCount === undefined
    ? String(Number(value.toFixed(2)))
    : value.toFixed(fractionDigitCount);
}

export function getMoodLabel(mood: number): string {
  return i18n.t('moodLabels', { returnObjects: true })[mood] ?? '';
}

export function getSkillRatingLabel(rating: number): string {
  return i18n.t('skillRatingLabels', { returnObjects: true })[rating] ?? '';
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
