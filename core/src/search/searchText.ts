import { stem } from 'porter2';
import { normalizeText } from '../text';

const PUNCTUATION = /['.,;:!?&()"“”/–—-]/g;

export interface SearchEntry {
  /** Results of `buildSearchText`, most relevant first. Every entry of an index has the same number. */
  searchFields: string[];
}

/** Normalizes `text` so that a space precedes every word. Punctuation after a word also ends a phrase. */
export function buildSearchText(text: string): string {
  return ` ${normalizeText(text).replace(PUNCTUATION, (mark) => (mark === "'" ? '' : ' '))}`;
}

export function splitSearchWords(text: string): string[] {
  return buildSearchText(text).split(' ').filter(Boolean);
}

/** A word or phrase that matches in any inflection. */
export interface WordPattern {
  /** The start that every inflection shares. Only words that have it are stemmed, so an index needs no stems. */
  root: string;
  stem: string;
  /** Matches longer words too, as a word that is still being typed must. */
  prefix: string | null;
}

/** Porter2 reduces "mindfulness" to "mind", which is a different term in the skills' names. */
function stemWord(word: string): string {
  return /^mindful\w*$/.test(word) ? 'mindful' : stem(word);
}

export function buildWordPattern(phrase: string, { isPrefix }: { isPrefix: boolean }): WordPattern {
  const phraseStem = stemWord(phrase);
  // A stem's ending can differ from the word's: "worry" has "worri", and "loving" has "love".
  let root = phraseStem.replace(/(..)[ie]$/, '$1');
  while (!phrase.startsWith(root)) root = root.slice(0, -1);
  // Some scripts put no spaces between words.
  const boundary = /^\w/.test(phrase) ? ' ' : '';
  return { root: boundary + root, stem: phraseStem, prefix: isPrefix ? boundary + phrase : null };
}

/** `searchText` comes from `buildSearchText`. */
export function matchesWordPattern(searchText: string, pattern: WordPattern): boolean {
  let startIndex = searchText.indexOf(pattern.root);
  while (startIndex !== -1) {
    if (pattern.prefix !== null && searchText.startsWith(pattern.prefix, startIndex)) return true;
    const endIndex = searchText.indexOf(' ', startIndex + pattern.root.length);
    const word = searchText.slice(startIndex + 1, endIndex === -1 ? undefined : endIndex);
    if (stemWord(word) === pattern.stem) return true;
    startIndex = searchText.indexOf(pattern.root, startIndex + 1);
  }
  return false;
}
