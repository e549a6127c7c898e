import type { EntryActivity, EntryTarget } from '@midpath/core';
import { formatNumber } from './format';
import { getCachedText } from './getCachedText';

/** Returns "Yes", "No", "30 min", "6.5 h", "6 h 20 min" or "Not answered". It rounds to a minute. */
export function formatActivityValue({
  unit,
  displayUnit,
  value,
}: Pick<EntryActivity, 'unit' | 'displayUnit' | 'value'>): string {
  if (value === null) return getCachedText('answers.unanswered');
  if (unit === 'toggle') return getCachedText(value === 0 ? 'no' : 'yes');
  const minutes = Math.round(value);
  if (displayUnit === 'hours' && minutes % 30 === 0)
    return getCachedText('answers.hours', { hours: formatNumber(minutes / 60) });
  if (displayUnit !== 'hours' || minutes < 60) return getCachedText('answers.minutes', { minutes });
  return getCachedText('answers.hoursAndMinutes', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
}

/** Returns "Acted", "Acted × 3", "Didn’t act" or "Not answered". */
export function formatActedAnswer({ acted, count }: Pick<EntryTarget, 'acted' | 'count'>): string {
  if (acted === null) return getCachedText('answers.unanswered');
  if (!acted) return getCachedText('answers.notActed');
  return count === null
    ? getCachedText('answers.acted')
    : getCachedText('answers.actedCount', { count });
}
