import { convertTextToHtml } from '../../journal/html';
import { MAX_JOURNAL_BODY_LENGTH } from '../../journal/schemas';
import type { ImportedRow } from '../content';
import { deriveImportId } from '../newItems';

/** Returns `text` as journal bodies, halving it until each fits. */
function convertToBodies(text: string): string[] {
  const body = convertTextToHtml(text);
  if (body.length <= MAX_JOURNAL_BODY_LENGTH) return [body];
  const middleIndex = Math.floor(text.length / 2);
  const isInSurrogatePair = /[\udc00-\udfff]/.test(text.charAt(middleIndex));
  const splitIndex = isInSurrogatePair ? middleIndex + 1 : middleIndex;
  return [text.slice(0, splitIndex), text.slice(splitIndex)].flatMap(convertToBodies);
}

/** Returns the journal entries that keep a note which cannot go on its card. */
export function buildNoteEntries(date: string, note: string, title: string): ImportedRow[] {
  const idPrefix = `${deriveImportId(note)}-${date}`;
  return convertToBodies(note).map((body, index) => ({
    type: 'row',
    collection: 'journalEntries',
    id: `${idPrefix}-${index}`,
    fields: { date, kind: 'freeText', title, body, mood: null },
  }));
}
