import { setTimeout as sleep } from 'node:timers/promises';

/** Retries `assertion` until it stops throwing, and returns its result. For tests that render nothing. */
export async function waitUntil(assertion, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(20);
    }
  }
}

/** Returns a promise with its `resolve`, for holding a request or a storage call. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
