import { listSynonymWords } from './parseQuery';
import type { SearchEntry } from './searchText';

/** A shorter word is one edit away from too many others. */
const MIN_ONE_EDIT_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 7;

const dictionaryCache = new WeakMap<readonly SearchEntry[], string[]>();

/** Lists each word once: those that have synonyms, then those of the most relevant field, and so on. */
function buildDictionary(entries: readonly SearchEntry[]): string[] {
  const fieldTexts = (entries[0]?.searchFields ?? []).map((_, fieldIndex) =>
    entries.map(({ searchFields }) => searchFields[fieldIndex]).join(''),
  );
  return [...new Set([...listSynonymWords(), ...fieldTexts.join('').split(' ')])];
}

/** An edit inserts, deletes or replaces a character, or swaps two adjacent ones. */
function isWithinEditDistance(left: string, right: string, maxDistance: number): boolean {
  if (left === right) return true;
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) return false;
  let offset = 0;
  while (left[offset] === right[offset]) offset += 1;
  const matchesAfterEdit = (leftCount: number, rightCount: number): boolean =>
    isWithinEditDistance(
      left.slice(offset + leftCount),
      right.slice(offset + rightCount),
      maxDistance - 1,
    );
  const isSwap = left[offset] === right[offset + 1] && left[offset + 1] === right[offset];
  return (
    matchesAfterEdit(0, 1) ||
    matchesAfterEdit(1, 0) ||
    matchesAfterEdit(1, 1) ||
    (isSwap && matchesAfterEdit(2, 2))
  );
}

/** Returns the nearest searchable word that has the first letter of `word`, or `word` if none is near. */
export function correctSpelling(word: string, entries: readonly SearchEntry[]): string {
  if (word.length < MIN_ONE_EDIT_LENGTH) return word;
  const dictionary = dictionaryCache.get(entries) ?? buildDictionary(entries);
  dictionaryCache.set(entries, dictionary);
  const candidates = dictionary.filter((candidate) => candidate[0] === word[0]);
  const findCandidate = (maxDistance: number): string | undefined =>
    candidates.find((candidate) => isWithinEditDistance(word, candidate, maxDistance));
  return (
    findCandidate(1) ?? (word.length < MIN_TWO_EDIT_LENGTH ? word : (findCandidate(2) ?? word))
  );
}
