export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An inclusive range of local dates, each `YYYY-MM-DD`. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9999-12-31' };

/** Returns a function that formats an instant in a named zone. Formatters are slow to construct, so it keeps them. */
function createZonedFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (instant: Date, timeZone: string) => string {
  const formatters = new Map<string, Intl.DateTimeFormat>();
  let last = { key: '', text: '' };
  return (instant, timeZone) => {
    // Screens ask for the current minute on every render.
    const key = `${Math.floor(instant.getTime() / MINUTE_MS)} ${timeZone}`;
    if (key === last.key) return last.text;
    const formatter =
      formatters.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
    formatters.set(timeZone, formatter);
    last = { key, text: formatter.format(instant) };
    return last.text;
  };
}

const formatZonedDate = createZonedFormatter('en-US', {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});
const formatZonedTime = createZonedFormatter('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Returns the `YYYY-MM-DD` calendar date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  const [month, day, year] = formatZonedDate(instant, timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the `HH:mm` wall-clock time of `instant` in the IANA zone `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return formatZonedTime(instant, timeZone);
}

/** True if this JavaScript engine knows `timeZone`. */
export function isTimeZone(timeZone: string): boolean {
  try {
    getLocalDate(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

// The arithmetic below reads a local date as UTC midnight, where every day lasts 24 hours.

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the `YYYY-MM` month of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function isLocalDate(value: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(value) && !isNaN(Date.parse(value)) && addDays(value, 0) === value
  );
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getRangeEndingOn(endDate: string, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns the whole calendar month that contains `date`. */
export function getMonthRange(date: string): DateRange {
  const startDate = `${getMonth(date)}-01`;
  const nextMonth = getMonth(addDays(startDate, 31));
  return { startDate, endDate: addDays(`${nextMonth}-01`, -1) };
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
