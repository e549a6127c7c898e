import { getLocalTime } from '@midpath/core';
import { formatTime } from '@/i18n';
import type { Services } from '@/services';

export function formatCurrentTime({ clock, locale }: Services): string {
  const time = getLocalTime(new Date(clock.getNow()), clock.getTimeZone());
  return formatTime(time, locale.uses24HourClock());
}
