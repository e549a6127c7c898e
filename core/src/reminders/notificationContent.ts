import { object, string, type InferType } from 'yup';
import type { Affirmation } from '../affirmations/schemas';
import { defineEnum } from '../rows/fields';
import { REMINDER_TYPES } from './schemas';

/** The Android channel of both local and remote notifications. */
export const NOTIFICATION_CHANNEL_ID = 'reminders';

/** `homework` and `agenda` are settings of the user row, and never the type of a reminder row. */
export const NOTIFICATION_TYPES = [...REMINDER_TYPES, 'homework', 'agenda'] as const;

type NotificationType = (typeof NOTIFICATION_TYPES)[number];

const NOTIFICATION_TITLE = 'Midpath';

/** Anyone can read a lock screen, so these say nothing about therapy. The server sends them too. */
const DEFAULT_MESSAGES: Record<NotificationType, string> = {
  diary: 'A minute to look back on your day?',
  meditation: 'A few quiet minutes, when you’re ready.',
  affirmation: 'A thought for today.',
  custom: 'Here’s the reminder you asked for.',
  homework: 'Something you planned is due tomorrow.',
  agenda: 'A minute to look back on your week?',
};

/** The payload that tells the app which screen a tap opens. */
export const notificationDataSchema = object({
  type: defineEnum(NOTIFICATION_TYPES),
  affirmationId: string(),
}).required();

export type NotificationData = InferType<typeof notificationDataSchema>;

export interface NotificationContent {
  title: string;
  body: string;
  data: NotificationData;
}

interface ReminderText {
  type: NotificationType;
  message: string | null;
}

/** False for a reminder that shows each day's affirmation, which a repeating trigger cannot do. */
export function hasFixedText({ type, message }: ReminderText): boolean {
  return type !== 'affirmation' || Boolean(message?.trim());
}

export function buildReminderContent({ type, message }: ReminderText): NotificationContent {
  const body = message?.trim() || DEFAULT_MESSAGES[type];
  return { title: NOTIFICATION_TITLE, body, data: { type } };
}

export function buildAffirmationContent({ id, text }: Affirmation): NotificationContent {
  return {
    title: NOTIFICATION_TITLE,
    body: text,
    data: { type: 'affirmation', affirmationId: id },
  };
}
