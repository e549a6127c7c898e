import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@midpath/core';
import { Timestamp } from 'firebase-admin/firestore';
import { generateCode } from '../shared/generateCode';
import { sendCallableMail } from '../shared/Mailer';
import { runWithinRateLimits } from '../shared/rateLimit';
import { buildSendLimits } from './buildSendLimits';
import { computeChallengeHashes, getChallengeReference, type Challenge } from './challenges';
import type { CodeAction, CodeRequest, SignInContext } from './SignInContext';

const MAIL_BY_ACTION: Record<CodeAction, { subject: string; introduction: string }> = {
  signIn: { subject: 'Your Midpath sign-in code', introduction: 'Your Midpath code is' },
  deleteAccount: {
    subject: 'Your code to delete your Midpath account',
    introduction: 'To delete your Midpath account and everything in it, enter the code',
  },
};

/**
 * Mails a new code, which replaces no other, and returns its challenge id. The result is the same
 * whether or not the address has an account.
 */
export async function sendCode(
  context: SignInContext,
  request: CodeRequest,
): Promise<{ challengeId: string }> {
  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  const { subject, introduction } = MAIL_BY_ACTION[request.action];
  const text = [
    `${introduction} ${code}`,
    `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
    'If you didn’t ask for it, you can ignore this email.',
  ].join('\n\n');
  await runWithinRateLimits(context, buildSendLimits(context, request), () =>
    sendCallableMail(context.mailer, { to: request.email, subject, text }),
  );

  // A failed send is not rate limited, so it must not leave a code to guess.
  const challengeId = randomUUID();
  const challenge: Challenge = {
    ...computeChallengeHashes(context, request, code),
    attemptCounts: { requester: 0, sameSubnet: 0, otherSubnet: 0 },
    expiresAt: context.getNow() + SIGN_IN_CODE_LIFETIME_MS,
  };
  await getChallengeReference(context.database, challengeId).create({
    ...challenge,
    deleteAfter: Timestamp.fromMillis(challenge.expiresAt),
  });
  return { challengeId };
}
