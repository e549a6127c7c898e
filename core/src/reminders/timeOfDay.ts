import { DAY_MS, getLocalDate, getLocalTime, MINUTE_MS } from '../dates';

export const MINUTES_PER_DAY = 24 * 60;

/** Converts `HH:mm` to minutes after midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes after midnight to `HH:mm`, wrapping at 24 hours. */
export function formatTimeOfDay(minuteCount: number): string {
  return new Date(minuteCount * MINUTE_MS).toISOString().slice(11, 16);
}

function getUtcOffsetMs(instant: number, timeZone: string): number {
  const date = new Date(instant);
  return Date.parse(`${getLocalDate(date, timeZone)}T${getLocalTime(date, timeZone)}Z`) - instant;
}

/**
 * Returns a function that converts an `HH:mm` time on `date` in `timeZone` to an instant. A time
 * that daylight saving skips moves forward by the gap, and a repeated time is its first instant.
 */
export function createInstantResolver(date: string, timeZone: string): (time: string) => number {
  const utcMidnight = Date.parse(date);
  const earlierOffsetMs = getUtcOffsetMs(utcMidnight - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(utcMidnight + 2 * DAY_MS, timeZone);

  return (time) => {
    const wallClockMs = utcMidnight + parseTimeOfDay(time) * MINUTE_MS;
    if (earlierOffsetMs === laterOffsetMs) return wallClockMs - earlierOffsetMs;
    const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
      (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
    );
    return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
  };
}
