import { HOUR_MS } from '@midpath/core';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { object, string } from 'yup';
import { computeSha256 } from '../../shared/computeSha256';
import { getClientNetwork } from '../../shared/getClientNetwork';
import { recordLimitedEvent } from '../../shared/rateLimit';
import { redeemLinkCode } from '../linkCodes';
import type { VoiceContext } from '../VoiceContext';
import { LINKING_PAGES } from './linkingPages';

export const MAX_LINK_ATTEMPTS_PER_HOUR = 20;

const authorizationSchema = object({
  client_id: string().required().oneOf(['alexa']),
  response_type: string().required().oneOf(['token']),
  redirect_uri: string().required(),
  state: string().required(),
}).strict();

async function isWithinAttemptLimit(context: VoiceContext, request: Request): Promise<boolean> {
  // A 20-bit prefix is shared by thousands of addresses, so the key identifies nobody.
  const key = `voiceLink_${computeSha256(getClientNetwork(request).site).slice(0, 5)}`;
  const limits = [{ maxCount: MAX_LINK_ATTEMPTS_PER_HOUR, windowMs: HOUR_MS }];
  return (await recordLimitedEvent(context, { [key]: limits })) === 0;
}

/** The authorization endpoint of an OAuth 2.0 implicit grant (RFC 6749, section 4.2). */
export async function handleAccountLinking(
  context: VoiceContext,
  request: Request,
  response: Response,
): Promise<void> {
  const query: unknown = { ...request.query };
  if (
    !authorizationSchema.isValidSync(query) ||
    !context.getAlexaSettings().redirectUris.includes(query.redirect_uri)
  ) {
    response.status(400).send(LINKING_PAGES.invalidRequest);
    return;
  }
  if (request.method !== 'POST') {
    response.send(LINKING_PAGES.form);
    return;
  }
  if (!(await isWithinAttemptLimit(context, request))) {
    response.status(429).send(LINKING_PAGES.rateLimited);
    return;
  }

  const token = await redeemLinkCode(context, String(request.body?.code));
  if (token === null) {
    response.status(400).send(LINKING_PAGES.invalidCode);
    return;
  }
  const fragment = new URLSearchParams({
    state: query.state,
    access_token: token,
    token_type: 'Bearer',
  });
  response.redirect(303, `${query.redirect_uri}#${fragment}`);
}
