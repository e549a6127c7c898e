import { boolean, object, type InferType } from 'yup';
import { defineEnum, defineText, timeOfDayField, weekdaysField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const REMINDER_TYPES = ['diary', 'meditation', 'affirmation', 'custom'] as const;
export const MAX_REMINDER_MESSAGE_LENGTH = 200;
export const MAX_REMINDER_COUNT = 40;

export const reminderSchema = object({
  type: defineEnum(REMINDER_TYPES),
  time: timeOfDayField,
  days: weekdaysField.min(1),
  message: defineText(MAX_REMINDER_MESSAGE_LENGTH).nullable(),
  enabled: boolean().required(),
});

export type Reminder = RowOf<typeof reminderSchema>;
export type ReminderFields = InferType<typeof reminderSchema>;
export type ReminderType = Reminder['type'];
