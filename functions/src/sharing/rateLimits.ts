import { DAY_MS, HOUR_MS } from '@midpath/core';
import { computeSha256 } from '../shared/computeSha256';
import { runWithinRateLimits, type RateLimit } from '../shared/rateLimit';
import type { ServerContext } from '../shared/ServerContext';

const LIMITS_PER_CALLER = {
  codeAttempt: { maxCount: 30, windowMs: HOUR_MS },
  codeCreation: { maxCount: 100, windowMs: DAY_MS },
  directoryRequest: { maxCount: 60, windowMs: HOUR_MS },
  inviteMail: { maxCount: 5, windowMs: DAY_MS },
} satisfies Record<string, RateLimit>;

/** Counts one `action` of the caller, unless `task` rejects. */
export function enforceCallerLimit(
  context: ServerContext,
  action: keyof typeof LIMITS_PER_CALLER,
  callerId: string,
  task = (): Promise<void> => Promise.resolve(),
): Promise<void> {
  const key = `${action}_${computeSha256(callerId)}`;
  return runWithinRateLimits(context, { [key]: [LIMITS_PER_CALLER[action]] }, task);
}
