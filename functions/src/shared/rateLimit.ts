import { Timestamp } from 'firebase-admin/firestore';
import { createCallableError } from './callables';
import type { ServerContext } from './ServerContext';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

function computeRetryAfterMs(eventTimes: number[], limit: RateLimit, now: number): number {
  const blockingEventTime = eventTimes.at(-limit.maxCount);
  return blockingEventTime === undefined ? 0 : blockingEventTime + limit.windowMs - now;
}

/**
 * Records one event under `key` in a sliding window, or throws `rateLimited` if the event would
 * exceed one of `limits`. `key` becomes a document id, so it must not contain personal data or a uid.
 */
export async function enforceRateLimit(
  { database, getNow }: Pick<ServerContext, 'database' | 'getNow'>,
  key: string,
  limits: RateLimit[],
): Promise<void> {
  const reference = database.collection('rateLimits').doc(key);
  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));

  const retryAfterMs = await database.runTransaction(async (transaction) => {
    const now = getNow();
    const storedTimes: number[] = (await transaction.get(reference)).get('eventTimes') ?? [];
    const eventTimes = storedTimes.filter((time) => time > now - longestWindowMs);
    const waitMs = Math.max(...limits.map((limit) => computeRetryAfterMs(eventTimes, limit, now)));
    if (waitMs <= 0) {
      const deleteAfter = Timestamp.fromMillis(now + longestWindowMs);
      transaction.set(reference, { eventTimes: [...eventTimes, now], deleteAfter });
    }
    return waitMs;
  });

  if (retryAfterMs > 0) {
    throw createCallableError(
      'resource-exhausted',
      `rate limit exceeded, retryAfterMs=${retryAfterMs}`,
      {
        reason: 'rateLimited',
        retryAfterMs,
      },
    );
  }
}
