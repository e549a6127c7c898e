import { buildAnswerEdits, MAX_NOTE_LENGTH } from '@midpath/core';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services';
import { useAccount } from '@/store';
import type { Account } from '@/sync';
import { NOTE_DRAFT_SCOPE } from './sections/useNoteDraft';

async function commitNoteDrafts(account: Account, openDate: string): Promise<void> {
  const storage = account.storage.local.createScope(NOTE_DRAFT_SCOPE);
  const dates = (await storage.listKeys()).filter((date) => date !== openDate);
  for (const [date, note] of await storage.readValues<string>(dates)) {
    if (note.length > MAX_NOTE_LENGTH) continue;
    const isSaved = await account.saveEdits(
      buildAnswerEdits(date, undefined, [{ type: 'note', note }]),
    );
    if (isSaved) await storage.removeValues([date]);
  }
}

/** At launch, puts a note that a killed app left as a draft on its card, which may never be opened again. */
export function useNoteDraftRecovery(openDate: string): void {
  const account = useAccount();
  const { crashReporter } = useServices();
  const recoverDrafts = useEffectEvent(() =>
    commitNoteDrafts(account, openDate).catch(crashReporter.reportError),
  );
  useEffect(() => void recoverDrafts(), []);
}
