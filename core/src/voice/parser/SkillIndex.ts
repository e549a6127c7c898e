import type { Skill } from '../../skills/schemas';
import { PUNCTUATION, splitWords } from './splitWords';
import { DETERMINERS, NUMBER_WORDS } from './vocabulary';

export interface SkillMatch {
  /** More than one if the words fit several skills equally well. */
  skillIds: string[];
  wordCount: number;
}

/** Ignores what speech cannot convey: digits or number words, and British or American spelling. */
function getSpelling(word: string): string {
  if (word === PUNCTUATION) return '';
  return String(NUMBER_WORDS.get(word) ?? word)
    .replace('judgement', 'judgment')
    .replace(/(\w{3})our/, '$1or')
    .replace(/z/g, 's');
}

/** Dictation writes TIPP as "tip". */
function collapseDoubledLetters(spelling: string): string {
  return spelling.replace(/([a-z])\1/g, '$1');
}

/** Also ignores determiners and inflection, so that "checking facts" is Check the Facts. */
function getStem(word: string): string {
  if (DETERMINERS.has(word)) return '';
  return collapseDoubledLetters(getSpelling(word).replace(/([a-z]{3})(?:ing|ed|es|ly|e|s)$/, '$1'));
}

function addSkillId(index: Map<string, string[]>, key: string, skillId: string): void {
  if (key !== '') index.set(key, [...(index.get(key) ?? []), skillId]);
}

/** Finds skill names in speech. Keys have no spaces, so "self soothe" and "S T O P" both match. */
export class SkillIndex {
  private readonly idsBySpelling = new Map<string, string[]>();
  private readonly idsByStem = new Map<string, string[]>();
  private maxKeyLength = 0;

  constructor(skills: readonly Skill[]) {
    for (const { id, name } of skills) {
      const words = splitWords(name);
      const spelling = words.map(getSpelling).join('');
      this.maxKeyLength = Math.max(this.maxKeyLength, spelling.length);
      addSkillId(this.idsBySpelling, collapseDoubledLetters(spelling), id);
      // An acronym has no inflections: "pleased" is not PLEASE.
      const isAcronym = name === name.toUpperCase();
      if (!isAcronym) addSkillId(this.idsByStem, words.map(getStem).join(''), id);
    }
  }

  /** Returns, for each index of `words`, the longest name that starts there. */
  findMatches(words: readonly string[]): (SkillMatch | null)[] {
    const spellings = words.map(getSpelling);
    const stems = words.map(getStem);
    return words.map((_, startIndex) => this.findLongestMatch(spellings, stems, startIndex));
  }

  private findLongestMatch(
    spellings: string[],
    stems: string[],
    startIndex: number,
  ): SkillMatch | null {
    if (spellings[startIndex] === '') return null;
    let match: SkillMatch | null = null;
    let spelling = '';
    let stem = '';
    for (
      let index = startIndex;
      index < stems.length && stem.length < this.maxKeyLength;
      index += 1
    ) {
      if (spellings[index] === '') continue;
      spelling += spellings[index];
      stem += stems[index];
      const isTrimmed = stems[startIndex] !== '' && stems[index] !== '';
      const skillIds =
        this.idsBySpelling.get(collapseDoubledLetters(spelling)) ??
        (isTrimmed ? this.idsByStem.get(stem) : undefined);
      if (skillIds) match = { skillIds, wordCount: index - startIndex + 1 };
    }
    return match;
  }
}
