import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
} from '@midpath/core';
import { Timestamp } from 'firebase-admin/firestore';
import { generateCode } from '../shared/generateCode';
import { sendCallableMail } from '../shared/Mailer';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { computeHmac, type SignInContext } from './SignInContext';

const SEND_LIMITS_PER_ADDRESS: RateLimit[] = [
  { maxCount: 1, windowMs: SIGN_IN_RESEND_INTERVAL_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

// High enough for a skills group that signs up together on a clinic's network.
const SEND_LIMITS_PER_IP_ADDRESS: RateLimit[] = [{ maxCount: 60, windowMs: HOUR_MS }];

function buildMessageText(code: string): string {
  return [
    `Your Midpath code is ${code}`,
    `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
    'If you didn’t ask for it, you can ignore this email.',
  ].join('\n\n');
}

/** Mails a new code. The result is the same whether or not `email` has an account. */
export async function requestSignInCode(
  context: SignInContext,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<void> {
  const emailHash = computeHmac(context, 'email', email);
  await enforceRateLimit(
    context,
    `signInIp_${computeHmac(context, 'ip', ipAddress)}`,
    SEND_LIMITS_PER_IP_ADDRESS,
  );
  await enforceRateLimit(context, `signInSend_${emailHash}`, SEND_LIMITS_PER_ADDRESS);

  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  const expiresAt = context.getNow() + SIGN_IN_CODE_LIFETIME_MS;
  await context.database.doc(`signInCodes/${emailHash}`).set({
    codeHash: computeHmac(context, 'code', `${emailHash}:${code}`),
    attemptCount: 0,
    expiresAt,
    deleteAfter: Timestamp.fromMillis(expiresAt),
  });

  await sendCallableMail(context.mailer, {
    to: email,
    subject: 'Your Midpath sign-in code',
    text: buildMessageText(code),
  });
}
