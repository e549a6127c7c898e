import { boolean, object } from 'yup';
import { MAX_JOURNAL_BODY_LENGTH } from '../journal/schemas';
import { defineText, idField, localDateField } from '../rows/fields';
import type { RowOf } from '../rows/row';

/** What a merge had no room for: one version of a text or, from `targets` or `activities`, a starter item's label. */
export const unmergedTextSchema = object({
  /** The collection of the row that it came from. */
  source: idField,
  sourceDate: localDateField.nullable(),
  text: defineText(MAX_JOURNAL_BODY_LENGTH),
  isHtml: boolean().required(),
});

export type UnmergedText = RowOf<typeof unmergedTextSchema>;
