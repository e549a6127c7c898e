import { normalizeText } from '../text';
import { convertHtmlToText } from './html';
import type { JournalEntry } from './schemas';

const PREVIEW_LENGTH = 280;
/** A match later than this many words into the body moves the preview. */
const PREVIEW_CONTEXT_WORD_COUNT = 8;

interface IndexedText {
  body: string;
  normalizedBody: string;
  normalizedTitle: string;
}

/** An edit replaces its row object, so a cached value is never stale. */
const textByEntry = new WeakMap<JournalEntry, IndexedText>();

/** Returns the searchable text of `entry`, computing it on the first call. */
export function indexJournalEntry(entry: JournalEntry): IndexedText {
  const cachedText = textByEntry.get(entry);
  if (cachedText) return cachedText;
  const body = convertHtmlToText(entry.body);
  const text = {
    body,
    normalizedBody: normalizeText(body),
    normalizedTitle: normalizeText(entry.title),
  };
  textByEntry.set(entry, text);
  return text;
}

function splitQuery(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}

/** Returns the entries whose title or body contains every word of `query`, ignoring case and accents. */
export function searchJournalEntries(
  entries: readonly JournalEntry[],
  query: string,
): readonly JournalEntry[] {
  const terms = splitQuery(query);
  if (terms.length === 0) return entries;
  return entries.filter((entry) => {
    const { normalizedTitle, normalizedBody } = indexJournalEntry(entry);
    return terms.every((term) => normalizedTitle.includes(term) || normalizedBody.includes(term));
  });
}

/** Returns a few lines of the body: its start, or the text around a match of `query`. */
export function getJournalPreview(entry: JournalEntry, query: string): string {
  const { body, normalizedBody } = indexJournalEntry(entry);
  const matchIndex =
    splitQuery(query)
      .map((term) => normalizedBody.indexOf(term))
      .find((index) => index >= 0) ?? 0;
  // Normalisation changes character offsets, but not the number of words.
  const wordIndex = normalizedBody.slice(0, matchIndex).split(' ').length - 1;
  const skippedWordCount = wordIndex - PREVIEW_CONTEXT_WORD_COUNT;
  const text =
    skippedWordCount > 0 ? `… ${body.split(/\s+/).slice(skippedWordCount).join(' ')}` : body;
  return text.slice(0, PREVIEW_LENGTH).replace(/\n\s*/g, '\n');
}
