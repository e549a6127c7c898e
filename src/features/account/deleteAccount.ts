import { endSession, isDeletionConfirmed } from '@/features/session';
import type { Services } from '@/services';
import type { SessionManager } from '@/store';

const DELETION_TIMEOUT_MS = 60_000;

async function deleteServerAccount({ backend }: Services): Promise<void> {
  const { customToken } = await backend.callFunction('deleteAccount', null, {
    timeoutMs: DELETION_TIMEOUT_MS,
  });
  // Firebase deletes a user only after a recent sign-in. If that fails, the server's erasure job deletes it.
  await backend.auth
    .signInWithToken(customToken)
    .then(() => backend.auth.deleteUser())
    .catch(() => undefined);
}

/** Rejects, with nothing removed from the phone, unless the server confirms the deletion. */
export async function deleteAccount(
  services: Services,
  sessionManager: SessionManager,
  uid: string,
): Promise<void> {
  try {
    await deleteServerAccount(services);
  } catch (error) {
    if (!(await isDeletionConfirmed(services, uid))) {
      // Sync retries this pull until the server answers, and a refusal starts `DeletedAccountCleanup`.
      void sessionManager.account?.syncNow(['users']);
      throw error;
    }
  }
  await endSession(services, sessionManager, { reason: 'accountDeleted', uid });
}
