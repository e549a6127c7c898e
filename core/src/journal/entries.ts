import { string, type InferType } from 'yup';
import { buildUpsertEdit, pickChangedFields, type RowEdit } from '../rows/edits';
import { convertHtmlToText, convertTextToHtml } from './html';
import {
  journalEntrySchema,
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TITLE_LENGTH,
  type JournalEntry,
} from './schemas';

export const journalFormSchema = journalEntrySchema.pick(['date', 'mood']).shape({
  title: string()
    .trim()
    .transform((title: string) => title.replace(/[\r\n]+/g, ' '))
    .max(MAX_JOURNAL_TITLE_LENGTH)
    .defined(),
  body: string()
    .max(MAX_JOURNAL_BODY_LENGTH)
    .defined()
    .test(
      'notBlank',
      'title or body must contain text',
      (_body, { parent }) => !isBlankJournalEntry(parent),
    ),
});

export type JournalFormValues = InferType<typeof journalFormSchema>;

export function isBlankJournalEntry({
  title,
  body,
}: Pick<JournalEntry, 'title' | 'body'>): boolean {
  return title.trim() === '' && convertHtmlToText(body) === '';
}

/** Writes only the fields that differ from `initialValues`, so another phone's edit to the rest survives. */
export function buildJournalEdit(
  entryId: string,
  values: JournalFormValues,
  initialValues: JournalFormValues,
): RowEdit {
  const changes = pickChangedFields(values, initialValues);
  const edit = buildUpsertEdit('journalEntries', entryId, { ...values, kind: 'freeText' }, changes);
  return { ...edit, shownFields: initialValues };
}

/** Returns `entries` with the latest date first, and within a date the latest created. */
export function sortJournalEntries(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort((left, right) => {
    if (left.date === right.date) return right.createdAt - left.createdAt;
    return left.date < right.date ? 1 : -1;
  });
}

export type EntryCategory = 'entry' | 'worksheet' | 'chain';

export function getEntryCategory({
  kind,
  worksheetId,
}: Pick<JournalEntry, 'kind' | 'worksheetId'>): EntryCategory {
  if (kind === 'chainAnalysis') return 'chain';
  return worksheetId === null ? 'entry' : 'worksheet';
}

const PREVIEW_LENGTH = 240;
/** Enough HTML for a preview. The rest of a long body is never converted. */
const PREVIEW_HTML_LENGTH = 2_000;
/** A worksheet's headings, and its ratings, which mean nothing without them. */
const HEADING_OR_RATING_PATTERN = /<h3>[^<]*<\/h3>|<div>\d\/\d<\/div>/g;

/** Returns the first lines of an entry. Those of a worksheet or chain are its answers, except one that repeats its title. */
export function getEntryPreview(entry: JournalEntry): string {
  const html = entry.body.slice(0, PREVIEW_HTML_LENGTH);
  const previewHtml =
    getEntryCategory(entry) === 'entry'
      ? html
      : html.replace(HEADING_OR_RATING_PATTERN, '').replace(convertTextToHtml(entry.title), '');
  return convertHtmlToText(previewHtml).slice(0, PREVIEW_LENGTH).replace(/\n\s+/g, '\n');
}

const MAX_SUMMARY_LENGTH = 60;

/** Returns the first line of `text`, cut at a word if it is too long for a row. */
export function summarizeText(text: string): string {
  const [line = ''] = text.split('\n', 1);
  return line.length > MAX_SUMMARY_LENGTH
    ? `${line.slice(0, MAX_SUMMARY_LENGTH).replace(/ \S*$/, '')}…`
    : line;
}

export function getEntrySummary(entry: JournalEntry): string {
  return summarizeText(getEntryPreview(entry).replace(/^• /, ''));
}
