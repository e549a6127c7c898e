import { endSession } from '@/features/session';
import type { Services } from '@/services';
import type { SessionManager } from '@/store';

const DELETION_TIMEOUT_MS = 60_000;

/** Rejects, with nothing removed from the phone, unless the server confirms the deletion. */
export async function deleteAccount(
  services: Services,
  sessionManager: SessionManager,
  uid: string,
): Promise<void> {
  const { backend } = services;
  const { customToken } = await backend.callFunction('deleteAccount', null, {
    timeoutMs: DELETION_TIMEOUT_MS,
  });

  // Firebase deletes a user only after a recent sign-in. If that fails, the server's erasure job deletes it.
  await backend.auth
    .signInWithToken(customToken)
    .then(() => backend.auth.deleteUser())
    .catch(() => undefined);
  await endSession(services, sessionManager, { reason: 'accountDeleted', uid });
}
