import { cancelAllReminders } from '@/features/reminders';
import type { Services } from '@/services';
import type { SessionManager } from '@/store';
import { eraseFromPhone } from './eraseFromPhone';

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

  await cancelAllReminders(services).catch(crashReporter.reportError);
  try {
    // Firebase deletes a user only after a recent sign-in.
    await backend.auth.signInWithToken(customToken);
    await backend.auth.deleteUser();
  } catch {
    // The server's erasure job also deletes the Auth user.
    await backend.auth.signOut().catch(crashReporter.reportError);
  }
  await eraseFromPhone(services, sessionManager, uid);
}
