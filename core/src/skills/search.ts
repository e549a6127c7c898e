import { findMatches } from '../search/findMatches';
import { buildSearchText, splitSearchWords, type SearchEntry } from '../search/searchText';
import { isBuiltInSkill, type LibrarySkill } from './schemas';

interface IndexedSkill extends SearchEntry {
  skill: LibrarySkill;
  /** The name without separators, so that "dearman" and "selfsoothe" match. */
  compactName: string;
}

// A built-in explanation mentions too many other skills and feelings to be a useful match.
function listDescriptions(skill: LibrarySkill): string[] {
  if (!isBuiltInSkill(skill)) return [skill.explanation, skill.practiceIdeas.join(' ')];
  return [
    skill.keywords.join(' '),
    [skill.summary, ...skill.whenToUse, ...skill.steps.map((step) => step.title)].join(' '),
  ];
}

function indexSkill(skill: LibrarySkill): IndexedSkill {
  const moduleName = skill.module.replace(/[A-Z]/, ' $&');
  return {
    skill,
    compactName: splitSearchWords(skill.name).join(''),
    searchFields: [skill.name, moduleName, ...listDescriptions(skill)].map(buildSearchText),
  };
}

/** Returns a function that lists the skills matching a query, best first. It indexes on first use. */
export function createSkillSearch(
  skills: readonly LibrarySkill[],
): (query: string) => LibrarySkill[] {
  let index: IndexedSkill[] | undefined;
  return (query) => {
    index ??= skills.map(indexSkill);
    const compactQuery = splitSearchWords(query).join('');
    const nameMatches = index.filter(({ compactName }) => compactName.startsWith(compactQuery));
    const matches = new Set([...nameMatches, ...findMatches(index, query, 'skills')]);
    return [...matches].map(({ skill }) => skill);
  };
}
