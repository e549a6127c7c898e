import { WRITING_DRAFT_SCOPES } from '@midpath/core';
import { useState } from 'react';
import { useToday } from '@/hooks';
import { useOptionalAccount } from '@/store';

const DRAFT_KEY = `${WRITING_DRAFT_SCOPES.callNotes}/callNotes`;

export const CALL_NOTE_FIELDS = ['situation', 'skillsTried', 'request'] as const;

export type CallNoteField = (typeof CALL_NOTE_FIELDS)[number];

export interface CallNotes extends Partial<Record<CallNoteField, string>> {
  editDate: string;
}

interface CallNotesEditor {
  notes: CallNotes | undefined;
  /** False if closing the screen would lose `notes`. */
  isStored: boolean;
  setNotes: (notes: CallNotes | undefined) => void;
  setField: (field: CallNoteField, text: string) => void;
}

/** Like `useDraft`, but it also works signed out, where the notes last as long as the screen. */
export function useCallNotes(): CallNotesEditor {
  const drafts = useOptionalAccount()?.drafts;
  const today = useToday();
  const [notes, setShownNotes] = useState(() => drafts?.getDraft<CallNotes>(DRAFT_KEY));
  const [isStored, setIsStored] = useState(drafts !== undefined);

  function setNotes(nextNotes: CallNotes | undefined): void {
    setShownNotes(nextNotes);
    void drafts?.setDraft(DRAFT_KEY, nextNotes).then(setIsStored);
  }

  return {
    notes,
    isStored,
    setNotes,
    setField: (field, text) => setNotes({ ...notes, [field]: text, editDate: today }),
  };
}
