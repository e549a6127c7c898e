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

/** The higher of the raise and another phone's earlier rating stays, whichever phone syncs first. */
export function buildRaiseEdits(raise: RatingRaise, entry: DiaryEntry | undefined): RowEdit[] {
  return buildRatingEdits(raise, entry).map((edit) => ({ ...edit, isRaiseOnly: true }));
}

/** Restores `previousRating`, but keeps a rating that another phone has given. */
export function buildRaiseUndoEdits(raise: RatingRaise, entry: DiaryEntry | undefined): RowEdit[] {
  const edits = buildRatingEdits({ ...raise, rating: raise.previousRating }, entry);
  return edits.map((edit) => ({ ...edit, isRaiseOnly: true, isConditional: true }));
}
