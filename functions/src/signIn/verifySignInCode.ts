import { timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '@midpath/core';
import { createCallableError } from '../shared/callables';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { findOrCreateAccount } from './findOrCreateAccount';
import { computeHmac, type SignInContext } from './SignInContext';

const MAX_ATTEMPTS_PER_CODE = 5;
const ATTEMPT_LIMITS_PER_ADDRESS: RateLimit[] = [{ maxCount: 20, windowMs: DAY_MS }];

interface StoredCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: number;
}

type CodeResult = 'accepted' | 'wrongCode' | 'expiredCode' | 'tooManyAttempts';

/** Returns a failure instead of throwing, because a throw would roll back the attempt count. */
function consumeCode(context: SignInContext, emailHash: string, code: string): Promise<CodeResult> {
  const reference = context.database.doc(`signInCodes/${emailHash}`);
  const codeHash = computeHmac(context, 'code', `${emailHash}:${code}`);

  return context.database.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt <= context.getNow()) return 'expiredCode';
    if (stored.attemptCount >= MAX_ATTEMPTS_PER_CODE) return 'tooManyAttempts';
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return 'wrongCode';
    }
    transaction.delete(reference);
    return 'accepted';
  });
}

/** Exchanges a valid code for a custom token, creating the account on first use. */
export async function verifySignInCode(
  context: SignInContext,
  { email, code }: { email: string; code: string },
): Promise<{ customToken: string }> {
  const emailHash = computeHmac(context, 'email', email);
  await enforceRateLimit(context, `signInAttempt_${emailHash}`, ATTEMPT_LIMITS_PER_ADDRESS);

  const result = await consumeCode(context, emailHash, code);
  if (result !== 'accepted') {
    throw createCallableError('permission-denied', `code was refused: ${result}`, {
      reason: result,
    });
  }
  const uid = await findOrCreateAccount(context, emailHash);
  return { customToken: await context.auth.createCustomToken(uid) };
}
