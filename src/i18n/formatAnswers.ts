import type { EntryActivity, EntryTarget } from '@midpath/core';
import { formatNumber } from './format';
import { i18n } from './i18n';

/** Returns "Yes", "No", "30 min", "6.5 h", "6 h 20 min" or "Not answered". It rounds to a minute. */
export function formatActivityValue({
  unit,
  displayUnit,
  value,
}: Pick<EntryActivity, 'unit' | 'displayUnit' | 'value'>): string {
  if (value === null) return i18n.t('answers.unanswered');
  if (unit === 'toggle') return i18n.t(value === 0 ? 'no' : 'yes');
  const minutes = Math.round(value);
  if (displayUnit === 'hours' && minutes % 30 === 0)
    return i18n.t('answers.hours', { hours: formatNumber(minutes / 60) });
  if (displayUnit !== 'hours' || minutes < 60) return i18n.t('answers.minutes', { minutes });
  return i18n.t('answers.hoursAndMinutes', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
}

/** Returns "Acted", "Acted × 3", "Didn’t act" or "Not answered". */
export function formatActedAnswer({ acted, count }: Pick<EntryTarget, 'acted' | 'count'>): string {
  if (acted === null) return i18n.t('answers.unanswered');
  if (!acted) return i18n.t('answers.notActed');
  return count === null ? i18n.t('answers.acted') : i18n.t('answers.actedCount', { count });
}
