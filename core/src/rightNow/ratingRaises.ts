import { buildAnswerEdits, type TargetItem } from '../card/edits';
import type { DiaryEntry } from '../card/schemas';
import type { RowEdit } from '../rows/edits';

export interface RatingRaise {
  date: string;
  target: TargetItem;
  previousRating: number | null;
  rating: number;
}

function buildRatingEdits(
  { date, target, rating }: Pick<RatingRaise, 'date' | 'target'> & { rating: number | null },
  entry: DiaryEntry | undefined,
): RowEdit[] {
  return buildAnswerEdits(date, entry, [{ type: 'target', target, changes: { rating } }]);
}

/** A higher rating from another phone stays, whichever phone syncs first. */
export function buildRaiseEdits(raise: RatingRaise, entry: DiaryEntry | undefined): RowEdit[] {
  return buildRatingEdits(raise, entry).map((edit) => ({ ...edit, isRaiseOnly: true }));
}

/** Restores `previousRating`, unless the server holds another rating than the raised one. */
export function buildRaiseUndoEdits(raise: RatingRaise, entry: DiaryEntry | undefined): RowEdit[] {
  const edits = buildRatingEdits({ ...raise, rating: raise.previousRating }, entry);
  return edits.map((edit) => ({ ...edit, isConditional: true }));
}
