import {
  buildReminderContent,
  hasFixedText,
  type NotificationContent,
} from './notificationContent';
import {
  listActiveReminders,
  listNotificationOccurrences,
  type NotificationOccurrence,
  type NotificationSettings,
} from './occurrences';
import type { Reminder } from './schemas';

/** iOS keeps only this many pending notifications. A repeating trigger counts once. */
export const MAX_SCHEDULED_NOTIFICATION_COUNT = 64;
/** Leaves at least 16 notifications for single occurrences. */
const MAX_REPEATING_TRIGGER_COUNT = 48;
const SCHEDULED_DAY_COUNT = 28;

/** `time` is a local `HH:mm`, and `weekday` runs from 0 (Sunday) to 6. */
export type ReminderTrigger =
  | { type: 'daily'; time: string }
  | { type: 'weekly'; time: string; weekday: number }
  | { type: 'once'; time: string; date: string; dueAt: number };

/** One pending notification on the phone. */
export interface ScheduledReminder {
  id: string;
  content: NotificationContent;
  trigger: ReminderTrigger;
}

export interface NotificationPlan {
  timeZone: string;
  /** Repeating triggers, then single occurrences soonest first. */
  scheduledReminders: ScheduledReminder[];
  repeatingReminderIds: string[];
  /** The plan covers everything up to this instant. Null if it never runs out. */
  horizonAt: number | null;
}

function buildRepeatingReminders(reminder: Reminder): ScheduledReminder[] {
  const { id, time, days } = reminder;
  const content = buildReminderContent(reminder);
  if (days.length === 7) return [{ id, content, trigger: { type: 'daily', time } }];
  return days.map((weekday) => ({
    id: `${id}_${weekday}`,
    content,
    trigger: { type: 'weekly', time, weekday },
  }));
}

function buildSingleReminder({
  id,
  content,
  ...timing
}: NotificationOccurrence): ScheduledReminder {
  return { id, content, trigger: { type: 'once', ...timing } };
}

/** One day of a repeating trigger cannot be skipped, so a diary reminder never repeats. */
function canRepeat(reminder: Reminder): boolean {
  return reminder.type !== 'diary' && hasFixedText(reminder);
}

/** If the weekly triggers do not all fit, only daily reminders repeat, since each needs one trigger. */
function selectRepeatingReminders(reminders: readonly Reminder[]): Reminder[] {
  const candidates = listActiveReminders(reminders).filter(canRepeat);
  const triggerCount = candidates.flatMap(buildRepeatingReminders).length;
  if (triggerCount <= MAX_REPEATING_TRIGGER_COUNT) return candidates;
  return candidates.filter(({ days }) => days.length === 7).slice(0, MAX_REPEATING_TRIGGER_COUNT);
}

/** Decides what the phone schedules at `now`, and from when the server takes over. */
export function buildNotificationPlan(
  settings: NotificationSettings,
  now: number,
): NotificationPlan {
  const repeatingReminders = selectRepeatingReminders(settings.reminders);
  const repeatingReminderIds = repeatingReminders.map(({ id }) => id);
  const repeatingItems = repeatingReminders.flatMap(buildRepeatingReminders);

  const occurrences = listNotificationOccurrences(settings, {
    after: now,
    dayCount: SCHEDULED_DAY_COUNT,
    excludedReminderIds: repeatingReminderIds,
  });
  const firstOverflow = occurrences[MAX_SCHEDULED_NOTIFICATION_COUNT - repeatingItems.length];
  const lastDueAt = occurrences[occurrences.length - 1]?.dueAt ?? null;
  // Occurrences that share an instant stay on one side of the horizon.
  const horizonAt = firstOverflow ? firstOverflow.dueAt - 1 : lastDueAt;
  const singleItems = occurrences
    .filter(({ dueAt }) => horizonAt !== null && dueAt <= horizonAt)
    .map(buildSingleReminder);

  return {
    timeZone: settings.timeZone,
    scheduledReminders: [...repeatingItems, ...singleItems],
    repeatingReminderIds,
    horizonAt,
  };
}
