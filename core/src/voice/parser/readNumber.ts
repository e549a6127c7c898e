import { NUMBER_WORDS } from './vocabulary';

export interface SpokenNumber {
  value: number;
  /** The top of the scale: 10 in "5 out of 10". Null if none was said. */
  scale: number | null;
  wordCount: number;
}

function parseNumeral(word = ''): number | undefined {
  return /^\d+(\.\d+)?$/.test(word) ? Number(word) : NUMBER_WORDS.get(word);
}

/** Reads a number with its sign, fraction and scale, such as "minus two" or "5 and a half out of 7". */
export function readNumber(words: readonly string[], startIndex: number): SpokenNumber | null {
  let index = startIndex;

  function acceptPhrase(...phrase: string[]): boolean {
    const isMatch = phrase.every((word, offset) => words[index + offset] === word);
    if (isMatch) index += phrase.length;
    return isMatch;
  }

  function acceptNumeralAfter(...phrase: string[]): number | undefined {
    const numeral = parseNumeral(words[index + phrase.length]);
    if (numeral === undefined || !acceptPhrase(...phrase)) return undefined;
    index += 1;
    return numeral;
  }

  const isNegative = acceptPhrase('minus') || acceptPhrase('negative');
  let value = acceptNumeralAfter();
  if (value === undefined) return null;
  value += (acceptNumeralAfter('point') ?? 0) / 10;
  if (acceptPhrase('and', 'a', 'half')) value += 0.5;
  const scale = acceptNumeralAfter('out', 'of') ?? acceptNumeralAfter('of') ?? null;
  return { value: isNegative ? 0 - value : value, scale, wordCount: index - startIndex };
}
