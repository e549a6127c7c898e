import {
  buildNoteEdits,
  MAX_NOTE_LENGTH,
  WRITING_DRAFT_SCOPES,
  type NoteDraft,
} from '@midpath/core';
import { Mutex } from 'async-mutex';
import type { Account } from '@/sync';
import type { AppStore } from './createAppStore';
import { selectNote } from './cardSelectors';
import { selectRow } from './rowSelectors';

const commitMutex = new Mutex();

interface OpenAccount {
  account: Account;
  store: AppStore;
}

export function getNoteDraftKey(date: string): string {
  return `${WRITING_DRAFT_SCOPES.note}/${date}`;
}

/** Stores what is typed in the note of `date`. It survives a killed app, and does not leave the phone. */
export function setNoteDraft(
  { account, store }: OpenAccount,
  date: string,
  text: string,
): Promise<boolean> {
  const key = getNoteDraftKey(date);
  const baseNote =
    account.drafts.getDraft<NoteDraft>(key)?.baseNote ?? selectNote(store.getState(), date);
  return account.drafts.setDraft(key, { text, baseNote });
}

/** Puts the draft of `date` on its card. Resolves with false, and keeps it, if it is too long or storage failed. */
export function commitNoteDraft({ account, store }: OpenAccount, date: string): Promise<boolean> {
  const key = getNoteDraftKey(date);
  // Leaving the field and tapping Save both commit, and must not queue one draft twice.
  return commitMutex.runExclusive(async () => {
    const draft = account.drafts.getDraft<NoteDraft>(key);
    // After the session has ended, the draft waits for the account's next sign-in.
    if (!draft || store.getState().session.uid !== account.uid) return true;
    if (draft.text.length > MAX_NOTE_LENGTH) return false;
    const entry = selectRow(store.getState(), 'diaryEntries', date);
    if (!(await account.saveEdits(buildNoteEdits(date, entry, draft)))) return false;

    // Text typed during the save stays as the draft.
    const text = account.drafts.getDraft<NoteDraft>(key)?.text ?? draft.text;
    await account.drafts.setDraft(
      key,
      text === draft.text ? undefined : { text, baseNote: draft.text },
    );
    return true;
  });
}

/** Commits the drafts that a killed app left, since their cards may never be opened again. */
export async function commitStoredNoteDrafts(openAccount: OpenAccount): Promise<void> {
  for (const date of openAccount.account.drafts.listDrafts(WRITING_DRAFT_SCOPES.note).keys())
    await commitNoteDraft(openAccount, date);
}
