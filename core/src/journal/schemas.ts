import { boolean, object } from 'yup';
import { moodField } from '../card/schemas';
import { defineEnum, defineText, idField, localDateField } from '../rows/fields';
import type { RowOf } from '../rows/row';

export const MAX_JOURNAL_TITLE_LENGTH = 80;
/** Characters of HTML, markup included. */
export const MAX_JOURNAL_BODY_LENGTH = 100_000;
/** Characters of JSON. */
export const MAX_WORKSHEET_ANSWERS_LENGTH = 60_000;

export const JOURNAL_ENTRY_KINDS = ['freeText', 'chainAnalysis'] as const;

export const journalEntrySchema = object({
  date: localDateField,
  kind: defineEnum(JOURNAL_ENTRY_KINDS),
  title: defineText(MAX_JOURNAL_TITLE_LENGTH),
  body: defineText(MAX_JOURNAL_BODY_LENGTH),
  mood: moodField,
  /** Set on a finished worksheet or chain analysis, whose `body` is rendered from its answers. */
  worksheetId: idField.nullable(),
  /** `WorksheetAnswers` as JSON, because the rules can limit the size of a string but not of a map. */
  worksheetAnswers: defineText(MAX_WORKSHEET_ANSWERS_LENGTH).nullable(),
  /** The target that a chain analysis is about. */
  targetId: idField.nullable(),
  /** True from a merge of two phones' texts until the next edit of one. */
  hasMergedText: boolean().required(),
});

export type JournalEntry = RowOf<typeof journalEntrySchema>;
