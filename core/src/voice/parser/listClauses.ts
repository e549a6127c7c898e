import { findNeighbor, type Token } from './tokenize';
import {
  CONTEXT_WORDS,
  COUNT_MARKERS,
  DETERMINERS,
  INEXACT_MARKERS,
  RATING_CUES,
  RATING_PREPOSITIONS,
  UNIT_WORDS,
  USE_VERBS,
} from './vocabulary';

/** Something that can be rated: a skill, or a phrase that names none. */
export interface Subject {
  type: 'subject';
  text: string;
  skillIds: string[];
  /** False for a phrase that may be only a remark, such as "rough day". */
  needsRating: boolean;
}

export interface Rating {
  type: 'rating';
  value: number;
  scale: number;
  isExact: boolean;
  /** True in "4 for STOP". */
  isForNextSubject: boolean;
  /** False in "at 3 I used STOP". */
  canPrecedeSubject: boolean;
}

export type Clause = (Subject | Rating)[];

/** True for the numbers in "5 minutes", "this one" and "3 birds". */
function isQuantity(tokens: readonly Token[], index: number): boolean {
  const previousWord = tokens[index - 1]?.text ?? '';
  const next = tokens[index + 1];
  if (UNIT_WORDS.has(next?.text ?? '') || COUNT_MARKERS.has(previousWord)) return true;
  if (previousWord === 'that' && tokens[index]?.text === 'one') return true;
  // In "STOP 4 juggling 3", the unknown word is another subject instead of what is counted.
  return next?.type === 'unknown' && !tokens.slice(index + 1).some(({ type }) => type === 'number');
}

/** True for "STOP at 5" and "at work it was a 5", but not "at work at 5" or "when my urge was a 5". */
function isRatingInContext(tokens: readonly Token[], index: number): boolean {
  const referent = findNeighbor(
    tokens,
    index,
    -1,
    ({ type, text }) => type === 'filler' && !RATING_CUES.has(text),
  );
  if (RATING_CUES.has(referent?.text ?? '')) return true;
  return (
    referent?.type !== 'unknown' && /^(an?|at|to|about|around)$/.test(tokens[index - 1]?.text ?? '')
  );
}

function isForNextSubject(tokens: readonly Token[], index: number, isFirstItem: boolean): boolean {
  if (!RATING_PREPOSITIONS.has(tokens[index + 1]?.text ?? '')) return false;
  const subjectIndex = DETERMINERS.has(tokens[index + 2]?.text ?? '') ? index + 3 : index + 2;
  const subjectType = tokens[subjectIndex]?.type;
  // "For Wise Mind 5 for STOP 3" puts each rating after its skill.
  const hasOwnRating =
    tokens[subjectIndex + 1]?.type === 'number' &&
    !isForNextSubject(tokens, subjectIndex + 1, true);
  return !hasOwnRating && (subjectType === 'skill' || (isFirstItem && subjectType === 'unknown'));
}

function buildRating(
  tokens: readonly Token[],
  index: number,
  number: Pick<Rating, 'value' | 'scale'>,
  isFirstItem: boolean,
): Rating {
  const previousWord =
    findNeighbor(tokens, index, -1, ({ text }) => DETERMINERS.has(text))?.text ?? '';
  return {
    type: 'rating',
    value: number.value,
    scale: number.scale,
    isExact: !INEXACT_MARKERS.has(previousWord),
    isForNextSubject: isForNextSubject(tokens, index, isFirstItem),
    canPrecedeSubject: !CONTEXT_WORDS.has(tokens[index - 1]?.text ?? ''),
  };
}

/** `tokens` start with the separator that precedes the clause, if there is one. */
function buildClause(tokens: readonly Token[]): Clause {
  const clause: Clause = [];
  let isInContext = false;

  tokens.forEach((token, index) => {
    const lastItem = clause[clause.length - 1];
    const previousWord = tokens[index - 1]?.text ?? '';

    if (token.type === 'skill') {
      clause.push({
        type: 'subject',
        text: token.text,
        skillIds: token.skillIds,
        needsRating: true,
      });
      isInContext = false;
    } else if (token.type === 'number') {
      isInContext = isQuantity(tokens, index) || (isInContext && !isRatingInContext(tokens, index));
      if (!isInContext)
        clause.push(buildRating(tokens, index, token, clause[0]?.type !== 'subject'));
    } else if (CONTEXT_WORDS.has(token.text)) {
      isInContext = lastItem?.type === 'subject' || lastItem?.isForNextSubject === false;
    } else if (token.type === 'unknown' && !isInContext) {
      if (lastItem?.type === 'subject' && lastItem.skillIds.length === 0) {
        lastItem.text += ` ${token.text}`;
      } else {
        const needsRating = previousWord === 'and' || USE_VERBS.has(previousWord);
        clause.push({ type: 'subject', text: token.text, skillIds: [], needsRating });
      }
    }
  });
  return clause;
}

/** Splits `tokens` at separators, and reduces each part to its subjects and ratings. */
export function listClauses(tokens: readonly Token[]): Clause[] {
  const startIndexes = tokens.flatMap(({ type }, index) =>
    index === 0 || type === 'separator' ? [index] : [],
  );
  return startIndexes
    .map((startIndex, position) =>
      buildClause(tokens.slice(startIndex, startIndexes[position + 1])),
    )
    .filter((clause) => clause.length > 0);
}
