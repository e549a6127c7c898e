import { normalizeText } from '../../text';

/** Stands for any punctuation that ends a clause. */
export const PUNCTUATION = ',';

const WORD_CHARACTER = '[a-z0-9%$£€\\u00c0-\\u1fff\\u3040-\\ud7ff]';
const WORD_PATTERN = new RegExp(`(?:\\d+[.:])?${WORD_CHARACTER}+|${PUNCTUATION}`, 'g');

/** Returns the lower-case words and numerals of `text`, with `PUNCTUATION` between clauses. */
export function splitWords(text: string): string[] {
  const spelledText = normalizeText(text.replace(/[\r\n]+/g, '; '))
    .replace(/'/g, '')
    .replace(/\b(?:[a-z]\.){2,}/g, (abbreviation) => abbreviation.replace(/\./g, ''))
    .replace(/&/g, ' and ')
    .replace(/(\d) ?\/ ?(?=\d)/g, '$1 out of ')
    .replace(/(^|[ :=(])[-−–](?=\d)/g, '$1minus ')
    .replace(/(^| )\.(?=\d)/g, '$1 0.')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/½/g, ' and a half ')
    .replace(/[;!?—]| [-–] |[.:](?!\d)/g, PUNCTUATION);
  return spelledText.match(WORD_PATTERN) ?? [];
}
