import { getLocalDate } from '@midpath/core';
import type { Clock } from './DeviceServices';

/** Returns the phone's local date. */
export function getToday(clock: Clock): string {
  return getLocalDate(new Date(clock.getNow()), clock.getTimeZone());
}
