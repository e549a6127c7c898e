import type { Clause, Rating, Subject } from './listClauses';

export interface Mention {
  /** Null for ratings that belong to nothing. */
  subject: Subject | null;
  ratings: Rating[];
}

/** Dictation puts commas anywhere, as in "Wise Mind, 5" and "5, Wise Mind". */
function isContinuation(previous: Clause, clause: Clause): boolean {
  const [firstItem] = clause;
  const startType = previous[0]?.type;
  const isIncomplete = startType === previous[previous.length - 1]?.type;
  if (firstItem?.type !== 'rating') return isIncomplete && startType === 'rating';
  if (clause.every(({ type }) => type === 'rating')) return true;
  return isIncomplete && !firstItem.isForNextSubject;
}

function joinClauses(clauses: readonly Clause[]): Clause[] {
  const statements: Clause[] = [];
  for (const clause of clauses) {
    const previous = statements[statements.length - 1];
    if (previous && isContinuation(previous, clause)) previous.push(...clause);
    else statements.push([...clause]);
  }
  return statements;
}

function pairStatement(statement: Clause): Mention[] {
  const mentions: Mention[] = [];
  /** The last subject, unless its rating preceded it. */
  let openMention: Mention | null = null;
  let leadingRatings: Rating[] = [];

  for (const item of statement) {
    if (item.type === 'subject') {
      const mention: Mention = { subject: item, ratings: leadingRatings };
      mentions.push(mention);
      openMention = leadingRatings.length === 0 ? mention : null;
      leadingRatings = [];
    } else if (openMention && !item.isForNextSubject) {
      openMention.ratings.push(item);
    } else if (item.isForNextSubject || item.canPrecedeSubject) {
      leadingRatings.push(item);
    }
  }

  const lastMention = mentions[mentions.length - 1];
  if (!lastMention) return [{ subject: null, ratings: leadingRatings }];
  lastMention.ratings.push(...leadingRatings);
  return mentions;
}

/** Gives each rating to the subject that it follows or precedes. */
export function pairRatings(clauses: readonly Clause[]): Mention[] {
  return joinClauses(clauses).flatMap(pairStatement);
}
