import { object, string, type InferType } from 'yup';
import type { Affirmation } from '../affirmations/schemas';
import { defineEnum } from '../rows/fields';
import { REMINDER_TYPES, type ReminderFields, type ReminderType } from './schemas';

/** The Android channel of both local and remote notifications. */
export const NOTIFICATION_CHANNEL_ID = 'reminders';

const NOTIFICATION_TITLE = 'Midpath';

/** Anyone can read a lock screen, so these say nothing about therapy. The server sends them too. */
const DEFAULT_MESSAGES: Record<ReminderType, string> = {
  diary: 'A minute to look back on your day?',
  meditation: 'A few quiet minutes, when you’re ready.',
  affirmation: 'A thought for today.',
  custom: 'Here’s the reminder you asked for.',
};

/** The payload that tells the app which screen a tap opens. */
export const notificationDataSchema = object({
  type: defineEnum(REMINDER_TYPES),
  affirmationId: string(),
}).required();

export type NotificationData = InferType<typeof notificationDataSchema>;

export interface NotificationContent {
  title: string;
  body: string;
  data: NotificationData;
}

type ReminderText = Pick<ReminderFields, 'type' | 'message'>;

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
