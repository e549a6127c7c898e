import { MAX_NOTE_LENGTH } from '@midpath/core';
import { useCallback, useEffect, useRef } from 'react';
import { useLifecycle } from '@/hooks';
import { selectRow, useAppSelector, useLocalValue } from '@/store';
import { useSaveAnswer } from '../useSaveAnswer';

export const NOTE_DRAFT_SCOPE = 'noteDrafts';

/** A pause in typing this long puts the note on the card. */
const COMMIT_DELAY_MS = 5000;

export interface NoteDraft {
  text: string;
  isLoading: boolean;
  isTooLong: boolean;
  setText: (text: string) => void;
  /** Puts the typed text on the card. Resolves with false if it is too long or storage failed. */
  commitText: () => Promise<boolean>;
}

/**
 * Each keystroke is stored as a local draft, which survives a killed app and is never replaced by a
 * pull. The draft becomes the card's note after a pause, on leaving the day, and in the background.
 */
export function useNoteDraft(date: string): NoteDraft {
  const saveAnswer = useSaveAnswer(date);
  const savedNote = useAppSelector((state) => selectRow(state, 'diaryEntries', date)?.note ?? '');
  const {
    value: draft,
    setValue: setDraft,
    status,
  } = useLocalValue<string>(`${NOTE_DRAFT_SCOPE}/${date}`);
  const uncommittedText = useRef(draft);

  const commitText = useCallback(async () => {
    const note = uncommittedText.current;
    if (note === undefined) return true;
    if (note.length > MAX_NOTE_LENGTH) return false;
    uncommittedText.current = undefined;
    const isSaved = await saveAnswer({ type: 'note', note });
    if (!isSaved) uncommittedText.current ??= note;
    // Text typed during the save stays as the draft.
    if (uncommittedText.current === undefined) await setDraft(undefined);
    return isSaved;
  }, [saveAnswer, setDraft]);

  function setText(text: string): void {
    uncommittedText.current = text;
    void setDraft(text);
  }

  useEffect(() => {
    if (draft === undefined) return;
    uncommittedText.current = draft;
    const timer = setTimeout(commitText, COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [commitText, draft]);

  useEffect(() => () => void commitText(), [commitText]);
  useLifecycle(() => void commitText());

  const text = draft ?? savedNote;
  return {
    text,
    isLoading: status === 'loading',
    isTooLong: text.length > MAX_NOTE_LENGTH,
    setText,
    commitText,
  };
}
