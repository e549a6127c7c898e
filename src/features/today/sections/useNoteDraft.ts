import { MAX_NOTE_LENGTH, type NoteDraft } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLifecycle } from '@/hooks';
import {
  commitNoteDraft,
  getNoteDraftKey,
  selectNote,
  setNoteDraft,
  useAccount,
  useAppSelector,
  useAppStore,
  useDraft,
} from '@/store';

interface NoteField {
  text: string;
  isTooLong: boolean;
  setText: (text: string) => void;
  /** Puts the typed text on the card. Resolves with false if it is too long or storage failed. */
  commitText: () => Promise<boolean>;
}

/** The note stays a draft until it is finished: on Save, or on leaving the field, the day, the screen or the app. */
export function useNoteDraft(date: string): NoteField {
  const store = useAppStore();
  const account = useAccount();
  const savedNote = useAppSelector((state) => selectNote(state, date));
  const text = useDraft<NoteDraft>(getNoteDraftKey(date)).value?.text ?? savedNote;
  const commitText = useCallback(
    () => commitNoteDraft({ account, store }, date),
    [account, date, store],
  );

  useFocusEffect(useCallback(() => () => void commitText(), [commitText]));
  useLifecycle((state) => state === 'background' && void commitText());

  return {
    text,
    isTooLong: text.length > MAX_NOTE_LENGTH,
    setText: (typedText) => void setNoteDraft({ account, store }, date, typedText),
    commitText,
  };
}
