import { normalizeText } from '../text';
import { convertHtmlToText } from './html';

/** A journal entry, a card's note or a draft. */
export interface SearchDocument {
  /** The row that holds the text. An edit replaces that object, so its cached index is never stale. */
  source: object;
  title: string;
  body: string;
  isHtml: boolean;
}

export interface SearchProgress<Document> {
  matches: Document[];
  /** The documents before this index have been searched. */
  nextIndex: number;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** `foldedText` has the length of `text`, so a match has the same offsets in both. */
interface IndexedText {
  text: string;
  foldedText: string;
}

type DocumentIndex = Record<'title' | 'body', IndexedText>;

/** The characters that one step indexes: about 5 ms of work on Hermes. */
const STEP_LENGTH = 25_000;
/** The fixed cost of indexing a document, as a number of characters. */
const DOCUMENT_OVERHEAD_LENGTH = 100;
const EXCERPT_LENGTH = 200;
const EXCERPT_CONTEXT_LENGTH = 36;
/** Accented Latin, Greek and Cyrillic letters, and curly apostrophes. */
const FOLDED_CHARACTER_PATTERN =
  /[\u00c0-\u024f\u0386-\u0390\u03aa-\u03b0\u03ca-\u03ceЁё\u1e00-\u1fff‘’]/g;

const indexesBySource = new WeakMap<object, DocumentIndex>();
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  const folded = foldedCharacters.get(character) ?? normalizeText(character).charAt(0);
  foldedCharacters.set(character, folded);
  return folded || character;
}

function indexText(sourceText: string): IndexedText {
  const text = sourceText.normalize('NFC');
  return { text, foldedText: text.replace(FOLDED_CHARACTER_PATTERN, foldCharacter).toLowerCase() };
}

function indexDocument({ source, title, body, isHtml }: SearchDocument): DocumentIndex {
  const cachedIndex = indexesBySource.get(source);
  if (cachedIndex) return cachedIndex;
  const index = {
    title: indexText(title),
    body: indexText(isHtml ? convertHtmlToText(body) : body),
  };
  indexesBySource.set(source, index);
  return index;
}

function splitQuery(query: string): string[] {
  return [...new Set(indexText(query).foldedText.split(/\s+/))].filter(Boolean);
}

function hasEveryTerm(document: SearchDocument, terms: readonly string[]): boolean {
  const { title, body } = indexDocument(document);
  return (
    terms.length > 0 &&
    terms.every((term) => title.foldedText.includes(term) || body.foldedText.includes(term))
  );
}

/** True if `document` contains every word of `query`, ignoring case and accents. An empty query matches nothing. */
export function matchesSearchQuery(document: SearchDocument, query: string): boolean {
  return hasEveryTerm(document, splitQuery(query));
}

/**
 * Searches on from `progress`, and stops after a few milliseconds of indexing so that the caller can
 * yield to input. Once every document is indexed, one call searches them all.
 */
export function continueSearch<Document extends SearchDocument>(
  documents: readonly Document[],
  query: string,
  progress: SearchProgress<Document> = { matches: [], nextIndex: 0 },
): SearchProgress<Document> {
  const terms = splitQuery(query);
  const matches = [...progress.matches];
  let { nextIndex } = progress;
  let indexedLength = 0;
  for (const document of documents.slice(nextIndex)) {
    if (indexedLength >= STEP_LENGTH) break;
    if (!indexesBySource.has(document.source))
      indexedLength += document.body.length + DOCUMENT_OVERHEAD_LENGTH;
    if (hasEveryTerm(document, terms)) matches.push(document);
    nextIndex += 1;
  }
  return { matches, nextIndex };
}

/** Returns a part of `text` on one line. A dot separates two lines unless punctuation already does. */
function sliceAsLine(text: string, startOffset: number, endOffset: number): string {
  return text.slice(startOffset, endOffset).replace(/\s+(?:• )?/g, (space, offset: number) => {
    const followsPunctuation = /[.,:;!?…]/.test(text.charAt(startOffset + offset - 1));
    return space.includes('\n') && !followsPunctuation ? ' · ' : ' ';
  });
}

function splitAtMatches(
  { text, foldedText }: IndexedText,
  terms: readonly string[],
): TextSegment[] {
  const isMatchByOffset = Array<boolean>(text.length).fill(false);
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    for (; offset >= 0; offset = foldedText.indexOf(term, offset + term.length))
      isMatchByOffset.fill(true, offset, offset + term.length);
  }
  const segments: TextSegment[] = [];
  let startOffset = 0;
  isMatchByOffset.forEach((isMatch, offset) => {
    if (isMatch === isMatchByOffset[offset + 1]) return;
    segments.push({ text: sliceAsLine(text, startOffset, offset + 1), isMatch });
    startOffset = offset + 1;
  });
  return segments;
}

/** Returns the offset of a word, or else of a whole character, shortly before the first match. */
function findExcerptStart({ text, foldedText }: IndexedText, terms: readonly string[]): number {
  const offsets = terms.map((term) => foldedText.indexOf(term)).filter((offset) => offset >= 0);
  const matchOffset = offsets.length > 0 ? Math.min(...offsets) : 0;
  const contextOffset = matchOffset - EXCERPT_CONTEXT_LENGTH;
  if (contextOffset <= 0) return 0;
  const context = text.slice(contextOffset, matchOffset);
  return contextOffset + (/^\S*\s+|^[\udc00-\udfff]/.exec(context)?.[0].length ?? 0);
}

/** Returns the title, and one paragraph of the body around the first match, with the matches marked. */
export function buildSearchExcerpt(
  document: SearchDocument,
  query: string,
): Record<'title' | 'body', TextSegment[]> {
  const terms = splitQuery(query);
  const { title, body } = indexDocument(document);
  const start = findExcerptStart(body, terms);
  const text = body.text.slice(start, start + EXCERPT_LENGTH).replace(/[\ud800-\udbff]$/, '');
  const foldedText = body.foldedText.slice(start, start + text.length);
  const ellipsis = { text: '…', isMatch: false };
  return {
    title: splitAtMatches(title, terms),
    body: [
      ...(start > 0 ? [ellipsis] : []),
      ...splitAtMatches({ text, foldedText }, terms),
      ...(start + text.length < body.text.length ? [ellipsis] : []),
    ],
  };
}
