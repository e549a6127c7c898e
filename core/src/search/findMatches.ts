import { correctSpelling } from './correctSpelling';
import { filterBySubstring } from './filterBySubstring';
import { parseQuery, type SearchCatalog, type SearchTerm } from './parseQuery';
import { matchesWordPattern, type SearchEntry, type WordPattern } from './searchText';

function filterByPattern<Entry extends SearchEntry>(
  entries: readonly Entry[],
  pattern: WordPattern,
  fieldIndex: number,
): Entry[] {
  const { root, prefix } = pattern;
  // `includes` decides most entries. On Hermes one more call per entry doubles the time of a scan.
  return entries.filter((entry) => {
    const text = entry.searchFields[fieldIndex] ?? '';
    return text.includes(root) && (root === prefix || matchesWordPattern(text, pattern));
  });
}

/** Orders matches of the typed text before those of a synonym, and then by field. */
function filterByTerm<Entry extends SearchEntry>(
  entries: readonly Entry[],
  term: SearchTerm,
): readonly Entry[] {
  const fieldIndexes = [...(entries[0]?.searchFields.keys() ?? [])];
  const matchLists = term.patterns
    .flatMap((pattern) => {
      // Each synonym needs its own scan and matches few entries, unlike a prefix that is being typed.
      const candidates = term.hasSynonyms
        ? filterBySubstring(entries, pattern.root.trim())
        : entries;
      return fieldIndexes.map((index) => filterByPattern(candidates, pattern, index));
    })
    .filter((matches) => matches.length > 0);
  return matchLists.length > 1 ? [...new Set(matchLists.flat())] : (matchLists[0] ?? []);
}

/** Orders the entries by how many of `terms` they match, and then by how well. */
function filterByAnyTerm<Entry extends SearchEntry>(
  entries: readonly Entry[],
  terms: SearchTerm[],
): Entry[] {
  const matchScore = entries.length * terms.length;
  const scores = new Map<Entry, number>();
  for (const term of terms) {
    filterByTerm(entries, term).forEach((entry, rank) =>
      scores.set(entry, (scores.get(entry) ?? 0) + matchScore - rank),
    );
  }
  return [...scores].sort(([, left], [, right]) => right - left).map(([entry]) => entry);
}

/** Prefers the terms that have synonyms, which carry the meaning of a whole sentence. */
function listPartialMatches<Entry extends SearchEntry>(
  entries: readonly Entry[],
  terms: SearchTerm[],
): Entry[] {
  if (terms.length <= 1) return [];
  const synonymTerms = terms.filter((term) => term.hasSynonyms);
  return filterByAnyTerm(entries, synonymTerms.length > 0 ? synonymTerms : terms);
}

function correctPhrase(entries: readonly SearchEntry[], term: SearchTerm): string {
  const isKnown = term.hasSynonyms || filterByTerm(entries, term).length > 0;
  return isKnown ? term.phrase : correctSpelling(term.phrase, entries);
}

/**
 * Returns the entries that match every term of `query`, best first. If none does, it returns those that
 * do once its spelling is corrected, and then those that match some of its terms.
 */
export function findMatches<Entry extends SearchEntry>(
  entries: readonly Entry[],
  query: string,
  catalog: SearchCatalog,
): readonly Entry[] {
  const terms = parseQuery(query, catalog);
  const fullMatches = terms.reduce(filterByTerm, entries);
  if (fullMatches.length > 0) return fullMatches;

  const phrases = terms.map((term) => correctPhrase(entries, term));
  const partialMatches = listPartialMatches(entries, terms);
  if (terms.every(({ phrase }, index) => phrase === phrases[index])) return partialMatches;

  const correctedTerms = parseQuery(phrases.join(' '), catalog);
  const matches = new Set([
    ...correctedTerms.reduce(filterByTerm, entries),
    ...listPartialMatches(entries, correctedTerms),
    ...partialMatches,
  ]);
  return [...matches];
}
