import type { User } from '../account/schemas';
import { listAffirmationDeliveries } from '../affirmations/deliveryTimes';
import type { Affirmation, AffirmationSchedule } from '../affirmations/schemas';
import { selectAffirmation } from '../affirmations/selectAffirmation';
import { addDays, getLocalDate, getWeekday, listDates } from '../dates';
import { isLiveRow } from '../rows/row';
import { getNotificationKey } from './duplicates';
import { omitFinishedCardReminders } from './finishedCards';
import {
  buildAffirmationContent,
  buildReminderContent,
  hasFixedText,
  type NotificationContent,
} from './notificationContent';
import type { Reminder } from './schemas';
import { createInstantResolver } from './timeOfDay';

/** The reminders on the day before homework is due, and before therapy. */
export interface PreparationSettings extends Pick<
  User,
  'therapyDay' | 'agendaReminderTime' | 'homeworkReminderTime'
> {
  /** The due dates of the open homework. */
  homeworkDueDates: readonly string[];
}

/** Everything that decides which notifications an account receives. */
export interface NotificationSettings {
  uid: string;
  timeZone: string;
  reminders: readonly Reminder[];
  affirmationSchedule: AffirmationSchedule | undefined;
  affirmations: readonly Affirmation[];
  preparation?: PreparationSettings;
  /** No diary reminder asks for these cards. */
  finishedCardDates?: readonly string[];
}

/** One delivery. The phone and the server derive the same `id` for it. */
export interface NotificationOccurrence {
  id: string;
  date: string;
  time: string;
  dueAt: number;
  content: NotificationContent;
}

type LocalOccurrence = Omit<NotificationOccurrence, 'dueAt'>;

/** Returns the enabled reminders in id order. Those that differ only in their days become one. */
export function listActiveReminders(reminders: readonly Reminder[]): Reminder[] {
  const enabledReminders = reminders
    .filter((reminder) => isLiveRow(reminder) && reminder.enabled)
    .sort((left, right) => (left.id < right.id ? -1 : 1));

  const remindersByKey = new Map<string, Reminder>();
  for (const reminder of enabledReminders) {
    const key = getNotificationKey(reminder);
    const first = remindersByKey.get(key) ?? reminder;
    remindersByKey.set(key, { ...first, days: [...new Set([...first.days, ...reminder.days])] });
  }
  return [...remindersByKey.values()];
}

function listReminderOccurrences(
  { uid, reminders, affirmations }: NotificationSettings,
  date: string,
): LocalOccurrence[] {
  const weekday = getWeekday(date);
  return reminders
    .filter((reminder) => reminder.days.includes(weekday))
    .map((reminder) => ({
      id: `${reminder.id}_${date}`,
      date,
      time: reminder.time,
      content: hasFixedText(reminder)
        ? buildReminderContent(reminder)
        : buildAffirmationContent(selectAffirmation(affirmations, { uid, date })),
    }));
}

function listAffirmationOccurrences(
  { uid, affirmationSchedule, affirmations }: NotificationSettings,
  date: string,
): LocalOccurrence[] {
  if (!affirmationSchedule || !isLiveRow(affirmationSchedule)) return [];
  const deliveries = listAffirmationDeliveries(affirmationSchedule, uid, date);
  return deliveries.map(({ windowDate, slot, time }) => {
    const affirmation = selectAffirmation(affirmations, { uid, date: windowDate, slot });
    const content = buildAffirmationContent(affirmation);
    return { id: `affirmation_${windowDate}_${slot}`, date, time, content };
  });
}

function listPreparationOccurrences(
  { preparation }: NotificationSettings,
  date: string,
): LocalOccurrence[] {
  if (!preparation) return [];
  const { therapyDay, agendaReminderTime, homeworkDueDates, homeworkReminderTime } = preparation;
  const nextDate = addDays(date, 1);
  const candidates = [
    { type: 'homework', time: homeworkReminderTime, isDue: homeworkDueDates.includes(nextDate) },
    { type: 'agenda', time: agendaReminderTime, isDue: getWeekday(nextDate) === therapyDay },
  ] as const;
  return candidates.flatMap(({ type, time, isDue }) => {
    if (time === null || !isDue) return [];
    const content = buildReminderContent({ type, message: null });
    return { id: `${type}_${date}`, date, time, content };
  });
}

interface OccurrenceQuery {
  /** An exclusive lower bound on `dueAt`. */
  after: number;
  /** How many local days to include beyond the one that contains `after`. */
  dayCount: number;
  excludedReminderIds: readonly string[];
}

/** Returns occurrences soonest first. The phone schedules from this list, and the server sends from it. */
export function listNotificationOccurrences(
  settings: NotificationSettings,
  { after, dayCount, excludedReminderIds }: OccurrenceQuery,
): NotificationOccurrence[] {
  const reminders = listActiveReminders(settings.reminders).filter(
    ({ id }) => !excludedReminderIds.includes(id),
  );
  const startDate = getLocalDate(new Date(after), settings.timeZone);

  const allOccurrences = listDates({ startDate, endDate: addDays(startDate, dayCount) })
    .flatMap((date) => {
      const occurrences = [
        ...listReminderOccurrences({ ...settings, reminders }, date),
        ...listAffirmationOccurrences(settings, date),
        ...listPreparationOccurrences(settings, date),
      ];
      if (occurrences.length === 0) return [];
      const resolveInstant = createInstantResolver(date, settings.timeZone);
      return occurrences.map((item) => ({ ...item, dueAt: resolveInstant(item.time) }));
    })
    .filter(({ dueAt }) => dueAt > after)
    .sort((left, right) => left.dueAt - right.dueAt);
  return omitFinishedCardReminders(allOccurrences, settings.finishedCardDates ?? []);
}
