import { PUNCTUATION } from './splitWords';
import { findNeighbor, type Token } from './tokenize';
import {
  CONTEXT_WORDS,
  DETERMINERS,
  EVERYDAY_WORDS,
  LINKING_WORDS,
  PHRASE_MARKERS,
  RATING_PREPOSITIONS,
  USE_VERBS,
  VERB_MARKERS,
} from './vocabulary';

function isClauseBoundary(token: Token | undefined): boolean {
  return token === undefined || token.type === 'separator';
}

/** True for "used STOP", "the STOP skill" and "4 for STOP". */
function isNamedAsSkill(tokens: readonly Token[], index: number): boolean {
  const previousWord =
    findNeighbor(tokens, index, -1, ({ text }) => DETERMINERS.has(text))?.text ?? '';
  const isAfterRating =
    RATING_PREPOSITIONS.has(previousWord) && tokens[index - 2]?.type === 'number';
  return (
    USE_VERBS.has(previousWord) ||
    /^skills?$/.test(tokens[index + 1]?.text ?? '') ||
    (isAfterRating && tokens[index + 1]?.type !== 'unknown')
  );
}

/** True for "bus stop" and "a walk". */
function isPartOfPhrase(tokens: readonly Token[], index: number): boolean {
  const precedingToken = findNeighbor(tokens, index, -1, ({ type }) => type === 'filler');
  return precedingToken?.type === 'unknown' || tokens[index - 1]?.text === 'a';
}

/** True for "give a 5 to Wise Mind". */
function hasRecipient(tokens: readonly Token[], index: number): boolean {
  const token = findNeighbor(
    tokens,
    index,
    1,
    ({ type, text }) => type === 'number' || DETERMINERS.has(text),
  );
  return token?.text === 'to' || token?.text === 'for';
}

/** Decides whether "stop", "give" or "please" names a skill. `unknown` means that either reading fits. */
function classifyEverydayWord(
  tokens: readonly Token[],
  index: number,
  word: string,
): 'skill' | 'filler' | 'unknown' {
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (VERB_MARKERS.has(previous?.text ?? '')) return 'filler';
  if (next?.type === 'unknown') return word === 'please' ? 'filler' : 'unknown';

  const isBeforeRating =
    findNeighbor(tokens, index, 1, ({ text }) => LINKING_WORDS.has(text) || text === PUNCTUATION)
      ?.type === 'number';
  if (!isBeforeRating && (word === 'please' || word === 'give')) {
    if (CONTEXT_WORDS.has(next?.text ?? '')) return 'unknown';
    return word === 'give' && isClauseBoundary(next) ? 'skill' : 'filler';
  }
  if (word === 'give' && hasRecipient(tokens, index)) return 'filler';
  if (word === 'stop' && previous?.type === 'skill') return 'skill';

  // In "Wise Mind fast, 5" and "Wise Mind, please, 5", the rating could belong to either skill.
  const isParenthetical = word === 'please' && next?.text === PUNCTUATION;
  const precedingToken = findNeighbor(
    tokens,
    index,
    -1,
    ({ type, text }) => type === 'filler' || (isParenthetical && text === PUNCTUATION),
  );
  return precedingToken?.type === 'skill' || PHRASE_MARKERS.has(previous?.text ?? '')
    ? 'unknown'
    : 'skill';
}

/** Demotes each one-word skill name that is used as an ordinary word, as in "bus stop" or "give it a 5". */
export function resolveAmbiguousWords(tokens: readonly Token[]): Token[] {
  const resolvedTokens = [...tokens];
  tokens.forEach(({ type, text }, index) => {
    if (type !== 'skill' || text.includes(' ') || isNamedAsSkill(resolvedTokens, index)) return;
    const wordType = EVERYDAY_WORDS.has(text)
      ? classifyEverydayWord(resolvedTokens, index, text)
      : 'skill';

    if (wordType !== 'skill') resolvedTokens[index] = { type: wordType, text };
    else if (isPartOfPhrase(resolvedTokens, index))
      resolvedTokens[index] = { type: 'skill', text, skillIds: [] };
  });
  return resolvedTokens;
}
