import { boolean, object } from 'yup';
import { MAX_JOURNAL_BODY_LENGTH } from '../journal/schemas';
import { defineText, idField, localDateField } from '../rows/fields';
import type { RowOf } from '../rows/row';

/** The version of a text that a merge displaced, because both together were over the field's limit. */
export const unmergedTextSchema = object({
  /** The collection of the row that it came from. */
  source: idField,
  sourceDate: localDateField.nullable(),
  text: defineText(MAX_JOURNAL_BODY_LENGTH),
  isHtml: boolean().required(),
});

export type UnmergedText = RowOf<typeof unmergedTextSchema>;
