import type { RowEdit } from '../rows/edits';
import { buildAnswerEdits } from './edits';
import type { DiaryEntry } from './schemas';

export interface NoteDraft {
  text: string;
  /** The card's note when the typing began. */
  baseNote: string;
}

/** Puts `draft` on its card. If another phone has changed the note since the typing began, both texts are kept. */
export function buildNoteEdits(
  date: string,
  entry: DiaryEntry | undefined,
  { text, baseNote }: NoteDraft,
): RowEdit[] {
  if (text === baseNote) return [];
  return buildAnswerEdits(date, entry, [{ type: 'note', note: text }]).map((edit) => ({
    ...edit,
    shownFields: { note: baseNote },
  }));
}
