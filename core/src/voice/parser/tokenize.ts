import { readNumber } from './readNumber';
import type { SkillIndex } from './SkillIndex';
import { PUNCTUATION, splitWords } from './splitWords';
import { CONJUNCTIONS, defineWords } from './vocabulary';

/** With no `skillIds`, a word that may or may not name a skill, as in "Wise Mind fast". */
export interface SkillToken {
  type: 'skill';
  text: string;
  skillIds: string[];
}

export interface NumberToken {
  type: 'number';
  text: string;
  value: number;
  scale: number | null;
}

export type Token = SkillToken | NumberToken | { type: 'separator' | 'word'; text: string };

/** After these, "one" is a pronoun. */
const PRONOUN_MARKERS = defineWords('no, that, this, the, which, any, every');

/** Skill names take precedence, so a number or an "and" inside a name stays part of it. */
export function tokenizeUtterance(utterance: string, skillIndex: SkillIndex): Token[] {
  const words = splitWords(utterance);
  const skillMatches = skillIndex.findMatches(words);
  const tokens: Token[] = [];

  let index = 0;
  while (index < words.length) {
    const skillMatch = skillMatches[index];
    const isPronoun = words[index] === 'one' && PRONOUN_MARKERS.has(words[index - 1] ?? '');
    const number = isPronoun ? null : readNumber(words, index);
    const wordCount = (skillMatch ?? number)?.wordCount ?? 1;
    const text = words.slice(index, index + wordCount).join(' ');
    if (skillMatch) tokens.push({ type: 'skill', text, skillIds: skillMatch.skillIds });
    else if (number)
      tokens.push({ type: 'number', text, value: number.value, scale: number.scale });
    else if (text === PUNCTUATION || CONJUNCTIONS.has(text))
      tokens.push({ type: 'separator', text });
    else tokens.push({ type: 'word', text });
    index += wordCount;
  }
  return tokens;
}

/** Returns `token` as patterns see it: `SKILL` for any skill, and `NUMBER` for any number. */
export function formatToken({ type, text }: Token): string {
  return type === 'skill' || type === 'number' ? type.toUpperCase() : text;
}
