import { rejectAfterTimeout, TimeoutError, type CallableErrorDetails } from '@midpath/core';
import { BackendError, REQUEST_TIMEOUT_MS } from './Backend';

/** Firestore lite reports every HTTP 400 as `failed-precondition`. */
const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'failed-precondition'];

function convertToBackendError(error: unknown): BackendError {
  if (error instanceof TimeoutError) return new BackendError('timeout', { cause: error });
  const { code = '', details } = error as { code?: string; details?: CallableErrorDetails };
  const reason = details?.reason ?? (REFUSAL_CODES.includes(code) ? 'refused' : 'unreachable');
  return new BackendError(reason, { retryAfterMs: details?.retryAfterMs, cause: error });
}

/** Puts a timeout on a Firebase SDK request, and converts its failure to `BackendError`. */
export async function awaitResponse<Response>(
  request: Promise<Response>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  try {
    return await rejectAfterTimeout(request, timeoutMs);
  } catch (error) {
    throw convertToBackendError(error);
  }
}
