import type { Skill } from '../../skills/schemas';
import { PUNCTUATION, splitWords } from './splitWords';
import { SPOKEN_NAMES } from './spokenNames';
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

/** A prefix of a name maps to no skill, which lets a search stop as soon as no name can match. */
type SkillsByPrefix = Map<string, Skill[]>;

function addName(index: SkillsByPrefix, key: string, skill: Skill): void {
  for (let length = 1; length <= key.length; length += 1) {
    const prefix = key.slice(0, length);
    if (!index.has(prefix)) index.set(prefix, []);
  }
  index.get(key)?.push(skill);
}

/** A user's own skill wins over a built-in one that sounds the same. */
function selectSkillIds(skills: Skill[]): string[] {
  const customSkills = skills.filter(({ isCustom }) => isCustom);
  return (customSkills.length > 0 ? customSkills : skills).map(({ id }) => id);
}

/** Finds skill names in speech. Keys have no spaces, so "self soothe" and "S T O P" both match. */
export class SkillIndex {
  private readonly skillsBySpelling: SkillsByPrefix = new Map();
  private readonly skillsByStem: SkillsByPrefix = new Map();

  constructor(skills: readonly Skill[]) {
    for (const skill of skills) {
      for (const name of [skill.name, ...(SPOKEN_NAMES.get(skill.id) ?? [])]) {
        const words = splitWords(name);
        addName(
          this.skillsBySpelling,
          collapseDoubledLetters(words.map(getSpelling).join('')),
          skill,
        );
        // An acronym has no inflections: "pleased" is not PLEASE.
        const isAcronym = name === name.toUpperCase();
        if (!isAcronym) addName(this.skillsByStem, words.map(getStem).join(''), skill);
      }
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
    for (let index = startIndex; index < stems.length; index += 1) {
      if (spellings[index] === '') continue;
      spelling += spellings[index];
      stem += stems[index];
      const spellingMatches = this.skillsBySpelling.get(collapseDoubledLetters(spelling));
      // A determiner adds nothing to the stem, so only a single one inside a name is skipped.
      const isDeterminer = stems[index] === '';
      const canMatchStem = stems[startIndex] !== '' && !(isDeterminer && stems[index - 1] === '');
      const stemMatches = canMatchStem ? this.skillsByStem.get(stem) : undefined;
      if (!spellingMatches && !stemMatches) break;

      const skills = spellingMatches?.length || isDeterminer ? spellingMatches : stemMatches;
      if (skills?.length)
        match = { skillIds: selectSkillIds(skills), wordCount: index - startIndex + 1 };
    }
    return match;
  }
}
