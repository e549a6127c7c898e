import { PUNCTUATION } from './splitWords';
import type { Token } from './tokenize';
import { defineWords } from './vocabulary';

/** A skill, a number or a separator, with the ordinary words that lead up to it. */
export interface Phrase {
  words: string;
  head: Token;
}

/** The start and the end of an utterance. */
const BOUNDARY: Phrase = { words: '', head: { type: 'separator', text: '' } };

/** No clause ends with these, so punctuation after one is a hesitation: "at, um, 2". */
const UNFINISHED_WORDS = defineWords(
  'at, about, around, by, until, till, from, to, of, for, than, was, is, a, an, use',
);

/** Consecutive separators become one, and a conjunction outranks punctuation. */
export function listPhrases(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let words: string[] = [];
  for (const token of [...tokens, BOUNDARY.head]) {
    const isPunctuation = token.text === PUNCTUATION;
    const previous = phrases[phrases.length - 1];
    if (token.type === 'word') {
      words.push(token.text);
    } else if (
      token.type === 'separator' &&
      words.length === 0 &&
      previous?.head.type === 'separator'
    ) {
      if (!isPunctuation) previous.head = token;
    } else if (!isPunctuation || !UNFINISHED_WORDS.has(words[words.length - 1] ?? '')) {
      phrases.push({ words: words.join(' '), head: token });
      words = [];
    }
  }
  return phrases;
}

export function getPhrase(phrases: readonly Phrase[], index: number): Phrase {
  return phrases[index] ?? BOUNDARY;
}
