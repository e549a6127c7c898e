import { isTimeZone } from '@midpath/core';
import { getCalendars } from 'expo-localization';

const CACHE_DURATION_MS = 5000;

/** The native id follows travel at once, but Hermes refuses some of them, such as a renamed or custom zone. */
function readTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && isTimeZone(timeZone)
    ? timeZone
    : new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Most renders ask for the zone, and reading it is a synchronous native call, so it is kept briefly. */
export function createTimeZoneReader(): () => string {
  let cache = { timeZone: '', readAt: -Infinity };
  return () => {
    const now = Date.now();
    if (Math.abs(now - cache.readAt) > CACHE_DURATION_MS)
      cache = { timeZone: readTimeZone(), readAt: now };
    return cache.timeZone;
  };
}
