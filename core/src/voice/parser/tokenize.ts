import { readNumber } from './readNumber';
import type { SkillIndex } from './SkillIndex';
import { PUNCTUATION, splitWords } from './splitWords';
import { FILLER_WORDS, SEPARATOR_WORDS } from './vocabulary';

/** A `skill` with no `skillIds` is a name that may be part of another phrase, as in "bus stop". */
export type Token = { text: string } & (
  | { type: 'skill'; skillIds: string[] }
  | { type: 'number'; value: number; scale: number }
  | { type: 'separator' | 'filler' | 'unknown' }
);

function classifyWord(text: string): Token {
  if (text === PUNCTUATION || SEPARATOR_WORDS.has(text)) return { type: 'separator', text };
  return { type: FILLER_WORDS.has(text) ? 'filler' : 'unknown', text };
}

/** Skill names take precedence, so a number or an "and" inside a name stays part of it. */
export function tokenizeUtterance(utterance: string, skillIndex: SkillIndex): Token[] {
  const words = splitWords(utterance);
  const skillMatches = skillIndex.findMatches(words);
  const tokens: Token[] = [];

  let index = 0;
  while (index < words.length) {
    const skillMatch = skillMatches[index];
    const number = readNumber(words, index);
    const wordCount = (skillMatch ?? number)?.wordCount ?? 1;
    const text = words.slice(index, index + wordCount).join(' ');
    if (skillMatch) tokens.push({ type: 'skill', text, skillIds: skillMatch.skillIds });
    else if (number)
      tokens.push({ type: 'number', text, value: number.value, scale: number.scale });
    else tokens.push(classifyWord(text));
    index += wordCount;
  }
  return tokens;
}

/** Returns the nearest token before (`step` -1) or after (`step` 1) `index` that is not skipped. */
export function findNeighbor(
  tokens: readonly Token[],
  index: number,
  step: -1 | 1,
  shouldSkip: (token: Token) => boolean,
): Token | undefined {
  const token = tokens[index + step];
  return token && shouldSkip(token) ? findNeighbor(tokens, index + step, step, shouldSkip) : token;
}
