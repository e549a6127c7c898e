import type { ServerRow } from '../rows/row';
import type { MergeRuleInput } from '../sync/mergeWrite';

type Rating = number | null;

/** The `lastRaise` field of a target's answer. The merge reads it, and so can a provider with a live link. */
export interface LastRaise {
  rating: Rating;
  raisedAt: number;
  /** The rating that was given on the card itself, which an undo keeps. */
  cardRating: Rating;
}

function getHigherRating(left: Rating, right: Rating): Rating {
  return left === null || right === null ? (left ?? right) : Math.max(left, right);
}

/** Returns the row's raise, unless a later rating has replaced it. */
function findCurrentRaise({ lastRaise, fieldUpdatedAt }: ServerRow): LastRaise | undefined {
  const raise = lastRaise as LastRaise | null | undefined;
  return raise && raise.raisedAt > (fieldUpdatedAt.rating ?? 0) ? raise : undefined;
}

function applyRaise(serverRow: ServerRow, rating: Rating, raisedAt: number): object {
  const serverRating = serverRow.rating as Rating;
  const cardRating = 'rating' in serverRow.fieldUpdatedAt ? serverRating : null;
  const raise = findCurrentRaise(serverRow) ?? { rating, raisedAt, cardRating };
  const lastRaise: LastRaise = {
    ...raise,
    rating: getHigherRating(rating, raise.rating),
    raisedAt: Math.max(raisedAt, raise.raisedAt),
  };
  return { rating: getHigherRating(rating, serverRating), lastRaise };
}

/** Keeps the higher of a raise and an earlier rating, whichever reaches the server first. */
export function mergeRatingRaise(input: MergeRuleInput): object {
  const { serverRow, phoneRow, appliedFields, updatedAt, isRaiseOnly, isConditional } = input;
  if (!appliedFields.includes('rating')) return {};
  const rating = phoneRow.rating as Rating;
  const isUndo = isRaiseOnly && isConditional;
  if (isRaiseOnly && !isUndo) return applyRaise(serverRow, rating, updatedAt);

  const raise = findCurrentRaise(serverRow);
  if (!raise) return {};
  if (updatedAt < raise.raisedAt) {
    const lastRaise: LastRaise = { ...raise, cardRating: rating };
    return { rating: getHigherRating(rating, raise.rating), lastRaise };
  }
  return { rating: isUndo ? getHigherRating(rating, raise.cardRating) : rating, lastRaise: null };
}
