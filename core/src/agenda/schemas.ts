import { object } from 'yup';
import { defineRequiredText, idField, localDateField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const MAX_TOPIC_TEXT_LENGTH = 500;

/** Something to raise at the next appointment. Ticking it off deletes the row. */
export const sessionTopicSchema = object({
  text: defineRequiredText(MAX_TOPIC_TEXT_LENGTH),
  /** The date of the card note or journal entry that it came from. Null for a typed topic. */
  sourceDate: localDateField.nullable(),
  journalEntryId: idField.nullable(),
});

export type SessionTopic = RowOf<typeof sessionTopicSchema>;
