import type { SearchEntry } from './searchText';

/** The fields of every entry as one string, with the offset at which each entry ends. */
interface Corpus {
  text: string;
  endOffsets: number[];
}

const corpusCache = new WeakMap<readonly SearchEntry[], Corpus>();

function buildCorpus(entries: readonly SearchEntry[]): Corpus {
  const texts = entries.map(({ searchFields }) => searchFields.join(''));
  let endOffset = 0;
  return { text: texts.join(''), endOffsets: texts.map(({ length }) => (endOffset += length)) };
}

/**
 * Returns, in order, the entries in which the non-empty `substring` starts. On Hermes, one scan of a
 * joined string costs a fraction of one call per entry.
 */
export function filterBySubstring<Entry extends SearchEntry>(
  entries: readonly Entry[],
  substring: string,
): Entry[] {
  const corpus = corpusCache.get(entries) ?? buildCorpus(entries);
  corpusCache.set(entries, corpus);
  const { text, endOffsets } = corpus;

  const matches: Entry[] = [];
  let entryIndex = 0;
  let matchOffset = text.indexOf(substring);
  while (matchOffset !== -1) {
    while ((endOffsets[entryIndex] as number) <= matchOffset) entryIndex += 1;
    matches.push(entries[entryIndex] as Entry);
    matchOffset = text.indexOf(substring, endOffsets[entryIndex]);
  }
  return matches;
}
