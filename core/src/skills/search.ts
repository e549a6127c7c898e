import { normalizeText } from '../text';
import { isBuiltInSkill, type LibrarySkill } from './schemas';

const WORD_SEPARATORS = /[\s.,;:!?&()"“”/–—-]+/;

interface IndexedSkill {
  skill: LibrarySkill;
  /** The name without separators, so that "dearman" and "self soothe" match. */
  compactName: string;
  /** Most relevant first. A space precedes every word. */
  fields: string[];
}

function splitWords(text: string): string[] {
  return normalizeText(text).replace(/'/g, '').split(WORD_SEPARATORS).filter(Boolean);
}

// A built-in explanation mentions too many other skills and feelings to be a useful match.
function listSearchableTexts(skill: LibrarySkill): string[] {
  if (!isBuiltInSkill(skill)) return [skill.name, skill.explanation, skill.practiceIdeas.join(' ')];
  return [
    skill.name,
    [skill.summary, ...skill.keywords].join(' '),
    [...skill.whenToUse, ...skill.steps.map((step) => step.title)].join(' '),
  ];
}

function indexSkill(skill: LibrarySkill): IndexedSkill {
  return {
    skill,
    compactName: splitWords(skill.name).join(''),
    fields: listSearchableTexts(skill).map((text) => ` ${splitWords(text).join(' ')}`),
  };
}

/** Returns a lower rank for a better match, or null unless every term starts a word. */
function computeRank({ compactName, fields }: IndexedSkill, terms: string[]): number | null {
  const compactQuery = terms.join('');
  if (compactName.startsWith(compactQuery)) return -1;
  const fieldIndexes = terms.map((term) => fields.findIndex((text) => text.includes(` ${term}`)));
  if (!fieldIndexes.includes(-1)) return Math.max(...fieldIndexes);
  // Some scripts put no spaces between words.
  return compactName.includes(compactQuery) ? fields.length : null;
}

/** Returns a function that lists the skills matching a query, best first. It indexes on first use. */
export function createSkillSearch(
  skills: readonly LibrarySkill[],
): (query: string) => LibrarySkill[] {
  let index: IndexedSkill[] | undefined;
  return (query) => {
    index ??= skills.map(indexSkill);
    const terms = splitWords(query);
    return index
      .flatMap((entry, order) => {
        const rank = computeRank(entry, terms);
        return rank === null ? [] : { skill: entry.skill, rank, order };
      })
      .sort((left, right) => left.rank - right.rank || left.order - right.order)
      .map(({ skill }) => skill);
  };
}
