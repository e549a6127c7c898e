import { MAX_NOTE_LENGTH, mergeNoteDraft, type NoteDraft } from '@midpath/core';
import { useCallback, useEffect, useRef } from 'react';
import { useLifecycle, useSaveAnswer } from '@/hooks';
import { selectNote, useAccount, useAppSelector, useAppStore, useDraft } from '@/store';

export const NOTE_DRAFT_SCOPE = 'noteDrafts';

/** A pause in typing this long puts the note on the card. */
const COMMIT_DELAY_MS = 5000;

interface NoteField {
  text: string;
  isTooLong: boolean;
  setText: (text: string) => void;
  /** Puts the typed text on the card. Resolves with false if it is too long or storage failed. */
  commitText: () => Promise<boolean>;
}

/**
 * Each keystroke is stored as a local draft, which survives a killed app and is never replaced by a
 * pull. The draft becomes the card's note after a pause, on leaving the day, and in the background.
 */
export function useNoteDraft(date: string): NoteField {
  const store = useAppStore();
  const { uid } = useAccount();
  const saveAnswer = useSaveAnswer(date);
  const savedNote = useAppSelector((state) => selectNote(state, date));
  const { value: draft, setValue: setDraft } = useDraft<NoteDraft>(`${NOTE_DRAFT_SCOPE}/${date}`);
  const uncommittedDraft = useRef(draft);

  const commitText = useCallback(async () => {
    const state = store.getState();
    // After the session has ended, the store no longer has this card, and the draft waits for the next sign-in.
    if (!uncommittedDraft.current || state.session.uid !== uid) return true;
    const baseNote = selectNote(state, date);
    const note = mergeNoteDraft(uncommittedDraft.current, baseNote);
    if (note.length > MAX_NOTE_LENGTH) {
      if (note !== uncommittedDraft.current.text) await setDraft({ text: note, baseNote });
      return false;
    }

    uncommittedDraft.current = undefined;
    const isSaved = await saveAnswer({ type: 'note', note });
    if (!isSaved) uncommittedDraft.current ??= { text: note, baseNote: note };
    // Text typed during the save stays as the draft.
    if (uncommittedDraft.current === undefined) await setDraft(undefined);
    return isSaved;
  }, [date, saveAnswer, setDraft, store, uid]);

  function setText(text: string): void {
    const baseNote = uncommittedDraft.current?.baseNote ?? selectNote(store.getState(), date);
    uncommittedDraft.current = { text, baseNote };
    void setDraft(uncommittedDraft.current);
  }

  useEffect(() => {
    if (draft === undefined) return;
    uncommittedDraft.current = draft;
    const timer = setTimeout(commitText, COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [commitText, draft]);

  useEffect(() => () => void commitText(), [commitText]);
  useLifecycle(() => void commitText());

  const text = draft?.text ?? savedNote;
  return {
    text,
    isTooLong: text.length > MAX_NOTE_LENGTH,
    setText,
    commitText,
  };
}
