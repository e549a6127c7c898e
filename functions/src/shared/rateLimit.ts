import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { createCallableError } from './callables';
import type { ServerContext } from './ServerContext';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** A key becomes a document id, so it must not contain personal data or a uid. */
export type RateLimitsByKey = Record<string, RateLimit[]>;

type RateLimitContext = Pick<ServerContext, 'database' | 'getNow'>;

function computeRetryAfterMs(eventTimes: number[], limit: RateLimit, now: number): number {
  const blockingEventTime = eventTimes.at(-limit.maxCount);
  return blockingEventTime === undefined ? 0 : blockingEventTime + limit.windowMs - now;
}

function readCounters(
  { database }: RateLimitContext,
  transaction: Transaction,
  limitsByKey: RateLimitsByKey,
): Promise<DocumentSnapshot[]> {
  const counters = database.collection('rateLimits');
  return transaction.getAll(...Object.keys(limitsByKey).map((key) => counters.doc(key)));
}

function getEventTimes(counter: DocumentSnapshot): number[] {
  return counter.get('eventTimes') ?? [];
}

/**
 * Records one event in the sliding window of every key and returns 0. If that would exceed a limit,
 * it records none, and returns the time to wait in milliseconds.
 */
export function recordLimitedEvent(
  context: RateLimitContext,
  limitsByKey: RateLimitsByKey,
  now = context.getNow(),
): Promise<number> {
  return context.database.runTransaction(async (transaction) => {
    const counters = (await readCounters(context, transaction, limitsByKey)).map((counter) => ({
      reference: counter.ref,
      eventTimes: getEventTimes(counter),
      limits: limitsByKey[counter.id] ?? [],
    }));
    const retryAfterMs = Math.max(
      ...counters.flatMap(({ eventTimes, limits }) =>
        limits.map((limit) => computeRetryAfterMs(eventTimes, limit, now)),
      ),
    );
    if (retryAfterMs > 0) return retryAfterMs;

    for (const { reference, eventTimes, limits } of counters) {
      const longestWindowMs = Math.max(...limits.map(({ windowMs }) => windowMs));
      transaction.set(reference, {
        eventTimes: [...eventTimes.filter((time) => time > now - longestWindowMs), now],
        deleteAfter: Timestamp.fromMillis(now + longestWindowMs),
      });
    }
    return 0;
  });
}

function removeEvent(
  context: RateLimitContext,
  limitsByKey: RateLimitsByKey,
  eventTime: number,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    for (const counter of await readCounters(context, transaction, limitsByKey)) {
      const eventIndex = getEventTimes(counter).lastIndexOf(eventTime);
      const eventTimes = getEventTimes(counter).filter((_, index) => index !== eventIndex);
      transaction.update(counter.ref, { eventTimes });
    }
  });
}

/** Runs `action` as one event, or throws `rateLimited`. An action that rejects does not count. */
export async function runWithinRateLimits(
  context: RateLimitContext,
  limitsByKey: RateLimitsByKey,
  action: () => Promise<void>,
): Promise<void> {
  const eventTime = context.getNow();
  const retryAfterMs = await recordLimitedEvent(context, limitsByKey, eventTime);
  if (retryAfterMs > 0) {
    const message = `rate limit exceeded, retryAfterMs=${retryAfterMs}`;
    throw createCallableError('resource-exhausted', message, {
      reason: 'rateLimited',
      retryAfterMs,
    });
  }
  try {
    await action();
  } catch (error) {
    await removeEvent(context, limitsByKey, eventTime);
    throw error;
  }
}

/** Records one event under `key`, or throws `rateLimited` if it would exceed one of `limits`. */
export function enforceRateLimit(
  context: RateLimitContext,
  key: string,
  limits: RateLimit[],
): Promise<void> {
  return runWithinRateLimits(context, { [key]: limits }, () => Promise.resolve());
}
