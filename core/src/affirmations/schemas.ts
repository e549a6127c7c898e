import { object, type InferType } from 'yup';
import { defineInteger, timeOfDayField, weekdaysField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const MAX_AFFIRMATIONS_PER_DAY = 3;

/** The row id is `SINGLETON_ROW_ID`. */
export const affirmationScheduleSchema = object({
  perDay: defineInteger(0, MAX_AFFIRMATIONS_PER_DAY),
  windowStart: timeOfDayField,
  windowEnd: timeOfDayField,
  quietDays: weekdaysField,
});

export type AffirmationSchedule = RowOf<typeof affirmationScheduleSchema>;
export type AffirmationScheduleFields = InferType<typeof affirmationScheduleSchema>;

export const AFFIRMATION_THEMES = [
  'acceptance',
  'balance',
  'presence',
  'kindness',
  'feelings',
  'steadiness',
  'connection',
  'growth',
] as const;

export type AffirmationTheme = (typeof AFFIRMATION_THEMES)[number];

export interface Affirmation {
  id: string;
  text: string;
  theme: AffirmationTheme;
}
