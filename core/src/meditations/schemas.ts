import { boolean, object } from 'yup';
import {
  defineInteger,
  defineRequiredText,
  idField,
  instantField,
  localDateField,
} from '../rows/fields';
import type { RowOf } from '../rows/row';

export const MAX_MEDITATION_TITLE_LENGTH = 200;

/** `title` and `durationSec` are copied, so history outlives a catalogue item. */
export const meditationSessionSchema = object({
  date: localDateField,
  meditationId: idField,
  title: defineRequiredText(MAX_MEDITATION_TITLE_LENGTH),
  durationSec: defineInteger(0, 86_400),
  /** The time really listened to. Null if the session did not record it. */
  listenedSec: defineInteger(0, 86_400).nullable(),
  startedAt: instantField,
  completed: boolean().required(),
});

/** A favourite or hidden meditation. The row id is `meditationId`. */
export const meditationReferenceSchema = object({ meditationId: idField });

export type MeditationSession = RowOf<typeof meditationSessionSchema>;
