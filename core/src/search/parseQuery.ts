import { stem } from 'porter2';
import stopWordList from '../../../content/search/stopWords.json';
import synonymGroups from '../../../content/search/synonyms.json';
import { hasSelfHarmWords } from '../voice/hasCrisisWords';
import { buildWordPattern, splitSearchWords, type WordPattern } from './searchText';

/** Later words of a pasted text are ignored. */
const MAX_QUERY_WORD_COUNT = 40;
const MAX_PHRASE_WORD_COUNT = 4;
/** Replaces a query about suicide or self-harm. Its synonyms match only crisis survival skills. */
const SELF_HARM_PHRASE = 'self harm';

export type SearchCatalog = 'skills' | 'meditations';

/** One word or known phrase of a query. */
export interface SearchTerm {
  phrase: string;
  /** The typed text, then its synonyms, closest first. */
  patterns: WordPattern[];
  hasSynonyms: boolean;
}

interface Vocabulary {
  stopWords: ReadonlySet<string>;
  synonymsByStem: ReadonlyMap<string, Record<SearchCatalog, string[]>>;
}

let vocabulary: Vocabulary | undefined;

function stemPhrase(phrase: string): string {
  return phrase.split(' ').map(stem).join(' ');
}

function getVocabulary(): Vocabulary {
  vocabulary ??= {
    stopWords: new Set(stopWordList),
    synonymsByStem: new Map(
      synonymGroups.flatMap((group) => group.phrases.map((phrase) => [stemPhrase(phrase), group])),
    ),
  };
  return vocabulary;
}

/** Returns the single words that have synonyms. */
export function listSynonymWords(): string[] {
  return synonymGroups.flatMap(({ phrases }) => phrases).filter((phrase) => !phrase.includes(' '));
}

function isKnownPhrase(phrase: string): boolean {
  const { stopWords, synonymsByStem } = getVocabulary();
  return stopWords.has(phrase) || synonymsByStem.has(stemPhrase(phrase));
}

/** Splits `query` into the longest known phrases, and single words between them. */
function splitPhrases(query: string): string[] {
  const words = splitSearchWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const phrases: string[] = [];
  while (words.length > 0) {
    let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT);
    while (wordCount > 1 && !isKnownPhrase(words.slice(0, wordCount).join(' '))) wordCount -= 1;
    phrases.push(words.splice(0, wordCount).join(' '));
  }
  return [...new Set(phrases)];
}

/** Returns the terms of `query`. Stop words are dropped, unless it has no other words. */
export function parseQuery(query: string, catalog: SearchCatalog): SearchTerm[] {
  const { stopWords, synonymsByStem } = getVocabulary();
  const phrases = hasSelfHarmWords(query) ? [SELF_HARM_PHRASE] : splitPhrases(query);
  const contentPhrases = phrases.filter((phrase) => !stopWords.has(phrase));
  return (contentPhrases.length > 0 ? contentPhrases : phrases).map((phrase) => {
    const synonyms = synonymsByStem.get(stemPhrase(phrase))?.[catalog] ?? [];
    const hasSynonyms = synonyms.length > 0;
    const patterns = [...new Set([phrase, ...synonyms])].map((alternative) =>
      buildWordPattern(alternative, { isPrefix: !hasSynonyms }),
    );
    return { phrase, patterns, hasSynonyms };
  });
}
