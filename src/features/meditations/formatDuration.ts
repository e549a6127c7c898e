import { roundToMinutes } from '@midpath/core';
import { i18n } from '@/i18n';

/** Returns "10 min". */
export function formatDuration(durationSec: number): string {
  return i18n.t('minutes', { ns: 'meditations', minuteCount: roundToMinutes(durationSec) });
}
