import { countDaysBetween, getWeekday, type HomeworkItem } from '@midpath/core';
import type { IconName } from '@/components/ui';
import { formatDate, formatWeekday, i18n } from '@/i18n';

export const HOMEWORK_ICONS: Record<HomeworkItem['kind'], IconName> = {
  worksheet: 'create-outline',
  lesson: 'book-outline',
  custom: 'flag-outline',
};

/** Returns "by Thu" and the like. An overdue item is only "still open", with no count of days. */
export function formatDueDate(
  { dueDate, completedDate }: HomeworkItem,
  today: string,
  weekdayFormat: 'long' | 'short' = 'long',
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (completedDate !== null) return i18n.t('homework:due.completed');
  if (dayCount < 0) return i18n.t('homework:due.overdue');
  if (dayCount === 0) return i18n.t('homework:due.today');
  return i18n.t('homework:due.later', {
    day:
      dayCount < 7
        ? formatWeekday(getWeekday(dueDate), weekdayFormat)
        : formatDate(dueDate, 'monthDay'),
  });
}
