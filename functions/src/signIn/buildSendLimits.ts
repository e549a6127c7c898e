import { DAY_MS, HOUR_MS, SIGN_IN_RESEND_INTERVAL_MS } from '@midpath/core';
import type { RateLimit, RateLimitsByKey } from '../shared/rateLimit';
import { computeHmac, type CodeRequest, type SignInDependencies } from './SignInContext';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns one spelling for the addresses that reach the same inbox: no `+tag`, and no dots at Gmail. */
function getMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const name = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replace(/\./g, '')}@gmail.com`
    : `${name}@${domain}`;
}

function buildMailboxLimits(hourlyCount: number): RateLimit[] {
  return [
    { maxCount: hourlyCount, windowMs: HOUR_MS },
    { maxCount: 2 * hourlyCount, windowMs: DAY_MS },
  ];
}

/** Each limit is below the next wider one, so no single network can use up a mailbox's or the service's. */
export function buildSendLimits(
  context: SignInDependencies,
  { email, network: { subnet, site } }: CodeRequest,
): RateLimitsByKey {
  const mailbox = getMailbox(email);

  function buildKey(scope: Record<string, string>): string {
    return `codeMail_${computeHmac(context, 'limit', JSON.stringify(scope))}`;
  }

  return {
    [buildKey({ mailbox, subnet })]: [
      { maxCount: 1, windowMs: SIGN_IN_RESEND_INTERVAL_MS },
      ...buildMailboxLimits(5),
    ],
    [buildKey({ mailbox, site })]: buildMailboxLimits(10),
    [buildKey({ mailbox })]: buildMailboxLimits(30),
    // High enough for a skills group that signs up together on a clinic's network.
    [buildKey({ subnet })]: [{ maxCount: 60, windowMs: HOUR_MS }],
    [buildKey({ site })]: [{ maxCount: 200, windowMs: HOUR_MS }],
    codeMail_service: [{ maxCount: 3000, windowMs: HOUR_MS }],
  };
}
