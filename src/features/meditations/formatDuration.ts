import { getListenedSec, roundToMinutes, type MeditationSession } from '@midpath/core';
import { i18n } from '@/i18n';

/** Returns "10 min". */
export function formatDuration(durationSec: number): string {
  return i18n.t('minutes', { ns: 'meditations', minuteCount: roundToMinutes(durationSec) });
}

/** Returns "10 min" for a whole session, and "6 of 20 min" for a part. */
export function formatListenedTime(session: MeditationSession): string {
  const listenedSec = getListenedSec(session);
  const count = Math.round(listenedSec / 60);
  if (count >= roundToMinutes(session.durationSec)) return formatDuration(listenedSec);
  const duration = formatDuration(session.durationSec);
  return i18n.t('history.listenedTime', { ns: 'meditations', count, duration });
}
