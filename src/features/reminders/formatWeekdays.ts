import { formatWeekday, i18n, listWeekdays } from '@/i18n';

/** Returns "Every day", "Weekdays", "Weekends" or a list such as "Mon, Thu". */
export function formatWeekdays(days: readonly number[]): string {
  const orderedDays = listWeekdays().filter((weekday) => days.includes(weekday));
  switch ([...orderedDays].sort().join('')) {
    case '0123456':
      return i18n.t('reminders:days.everyDay');
    case '12345':
      return i18n.t('reminders:days.weekdays');
    case '06':
      return i18n.t('reminders:days.weekends');
    default:
      return orderedDays.map((weekday) => formatWeekday(weekday, 'short')).join(', ');
  }
}
