import { getLocalTime } from '@midpath/core';
import { formatTime } from '@/i18n';
import type { Services } from '@/services';

/** The result is saved in a note, so it has no no-break space. */
export function formatCurrentTime({ clock, locale }: Services): string {
  const time = getLocalTime(new Date(clock.getNow()), clock.getTimeZone());
  return formatTime(time, locale.uses24HourClock()).replace('\u00a0', ' ');
}
