import { removeCrisisCopy } from '@/features/crisis';
import { removeAllDownloads } from '@/features/meditations';
import { cancelAllReminders } from '@/features/reminders';
import type { Services } from '@/services';
import type { SessionManager } from '@/store';

type SessionEnd =
  { reason: 'signOut'; keepsCrisisCopy: boolean } | { reason: 'accountDeleted'; uid: string };

/**
 * Ends a session, in the one order that every route uses. A sign-out rejects at the first step that
 * fails. A deleted account cannot be kept open, so its failures are reported and the rest still runs.
 */
export async function endSession(
  services: Services,
  sessionManager: SessionManager,
  end: SessionEnd,
): Promise<void> {
  const isDeleted = end.reason === 'accountDeleted';
  const removesCrisisCopy = isDeleted || !end.keepsCrisisCopy;
  const steps: (() => unknown)[] = [
    () => cancelAllReminders(services),
    // The copy goes first, so that a failure or a kill cannot leave it readable while signed out.
    () => removesCrisisCopy && removeCrisisCopy(services),
    () => sessionManager.signOut(),
    // A pull in between can have written it again.
    () => removesCrisisCopy && removeCrisisCopy(services),
    () => isDeleted && removeAllDownloads(services),
    // This goes last, because it also clears `lastUid`, by which an interrupted erasure is found again.
    () => isDeleted && sessionManager.eraseAccountData(end.uid),
  ];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      if (!isDeleted) throw error;
      services.crashReporter.reportError(error);
    }
  }
}
