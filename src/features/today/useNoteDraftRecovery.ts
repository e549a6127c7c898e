import { buildAnswerEdits, MAX_NOTE_LENGTH, mergeNoteDraft, type NoteDraft } from '@midpath/core';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services';
import { selectRow, useAccount, useAppStore, type AppStore } from '@/store';
import { areRowsRestored, type Account } from '@/sync';
import { NOTE_DRAFT_SCOPE } from './sections/useNoteDraft';

const COLLECTIONS = ['diaryEntries'] as const;

/** Returns false if the draft has to stay a draft. */
async function commitNoteDraft(
  account: Account,
  store: AppStore,
  date: string,
  draft: NoteDraft,
): Promise<boolean> {
  const range = { startDate: date, endDate: date };
  if (!(await account.syncNow(COLLECTIONS))) return false;
  await account.loadRowsInRange(COLLECTIONS, range);
  const state = store.getState();
  if (state.session.uid !== account.uid || !areRowsRestored(state.account, COLLECTIONS, range))
    return false;

  const entry = selectRow(state, 'diaryEntries', date);
  const note = mergeNoteDraft(draft, entry?.note ?? '');
  if (entry?.deletedAt || note.length > MAX_NOTE_LENGTH) return false;
  return account.saveEdits(buildAnswerEdits(date, entry, [{ type: 'note', note }]));
}

/** At launch, puts a note that a killed app left as a draft on its card, which may never be opened again. */
export function useNoteDraftRecovery(openDate: string): void {
  const account = useAccount();
  const store = useAppStore();
  const { crashReporter } = useServices();

  const recoverDrafts = useEffectEvent(async () => {
    const storage = account.storage.local.createScope(NOTE_DRAFT_SCOPE);
    const dates = (await storage.listKeys()).filter((date) => date !== openDate);
    for (const [date, draft] of await storage.readValues<NoteDraft>(dates)) {
      if (await commitNoteDraft(account, store, date, draft)) await storage.removeValues([date]);
    }
  });
  useEffect(() => void recoverDrafts().catch(crashReporter.reportError), [crashReporter]);
}
