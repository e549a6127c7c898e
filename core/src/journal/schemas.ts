import { object } from 'yup';
import { moodField } from '../card/schemas';
import { defineEnum, defineText, localDateField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const MAX_JOURNAL_TITLE_LENGTH = 80;
/** Characters of HTML, markup included. */
export const MAX_JOURNAL_BODY_LENGTH = 100_000;

export const journalEntrySchema = object({
  date: localDateField,
  kind: defineEnum(['freeText', 'chainAnalysis']),
  title: defineText(MAX_JOURNAL_TITLE_LENGTH),
  body: defineText(MAX_JOURNAL_BODY_LENGTH),
  mood: moodField,
});

export type JournalEntry = RowOf<typeof journalEntrySchema>;
