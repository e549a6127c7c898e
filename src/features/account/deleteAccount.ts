import { removeCrisisCopy } from '@/features/crisis';
import { removeAllDownloads } from '@/features/meditations';
import { cancelAllReminders } from '@/features/reminders';
import type { Services } from '@/services';
import type { SessionManager } from '@/store';

const DELETION_TIMEOUT_MS = 60_000;

/** Rejects, with nothing removed from the phone, unless the server confirms the deletion. */
export async function deleteAccount(
  services: Services,
  sessionManager: SessionManager,
  uid: string,
): Promise<void> {
  const { backend, crashReporter } = services;
  const { customToken } = await backend.callFunction('deleteAccount', null, {
    timeoutMs: DELETION_TIMEOUT_MS,
  });

  async function deleteAuthUser(): Promise<void> {
    try {
      // Firebase deletes a user only after a recent sign-in.
      await backend.auth.signInWithToken(customToken);
      await backend.auth.deleteUser();
    } catch {
      // The server's erasure job also deletes the Auth user.
      await backend.auth.signOut();
    }
  }

  const cleanupSteps = [
    () => cancelAllReminders(services),
    deleteAuthUser,
    () => sessionManager.eraseAccountData(uid),
    () => removeCrisisCopy(services),
    () => removeAllDownloads(services),
  ];
  // The account is already gone, so one failed step must not skip the others.
  for (const runStep of cleanupSteps) await runStep().catch(crashReporter.reportError);
}
