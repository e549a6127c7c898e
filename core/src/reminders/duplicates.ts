import { buildReminderContent } from './notificationContent';
import type { ReminderFields } from './schemas';

/** Reminders with the same key give the same notification on a day that they share. */
export function getNotificationKey(reminder: ReminderFields): string {
  return `${reminder.type}/${reminder.time}/${buildReminderContent(reminder).body}`;
}

/** Compares the type, time, text and days, and ignores `enabled`. */
export function areRemindersEqual(left: ReminderFields, right: ReminderFields): boolean {
  return (
    getNotificationKey(left) === getNotificationKey(right) &&
    left.days.length === right.days.length &&
    left.days.every((day) => right.days.includes(day))
  );
}
