export interface NoteDraft {
  text: string;
  /** The card's note when the typing began. */
  baseNote: string;
}

/** Returns the note to save. If another phone has changed the note since the typing began, both texts are kept. */
export function mergeNoteDraft({ text, baseNote }: NoteDraft, currentNote: string): string {
  if (currentNote === baseNote || text.includes(currentNote)) return text;
  return currentNote.includes(text) ? currentNote : `${currentNote}\n\n${text}`;
}
