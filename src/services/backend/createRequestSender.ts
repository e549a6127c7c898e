import type { Auth } from 'firebase/auth';
import { awaitResponse } from './awaitResponse';

/** Sends a Firebase SDK request under a timeout. It rejects with `BackendError`. */
export type SendRequest = <Response>(
  startRequest: () => Promise<Response>,
  timeoutMs?: number,
) => Promise<Response>;

function isTokenRejected(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === 'unauthenticated' || code === 'functions/unauthenticated';
}

/** Auth judges an ID token's expiry by the phone's clock, so after the clock is set back only a 401 reveals it. */
export function createRequestSender(auth: Pick<Auth, 'currentUser'>): SendRequest {
  return (startRequest, timeoutMs) =>
    awaitResponse(
      startRequest().catch(async (error: unknown) => {
        if (!isTokenRejected(error) || !auth.currentUser) throw error;
        await auth.currentUser.getIdToken(true);
        return startRequest();
      }),
      timeoutMs,
    );
}
