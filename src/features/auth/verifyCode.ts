import type { CallableRequest } from '@midpath/core';
import { getErrorReason, type Services } from '@/services';
import { isConnectionError } from './getSignInErrorMessage';

/**
 * Returns the custom token. If `hasEarlierCode`, a code that is wrong for the newest challenge is
 * also checked against the address's others, because a slow first mail is the usual reason to resend.
 */
export async function verifyCode(
  { backend }: Services,
  request: CallableRequest<'verifySignInCode'>,
  hasEarlierCode: boolean,
): Promise<string> {
  async function requestToken(challengeId: string | null): Promise<string> {
    return (await backend.callFunction('verifySignInCode', { ...request, challengeId }))
      .customToken;
  }

  try {
    return await requestToken(request.challengeId);
  } catch (error) {
    const canRetry = hasEarlierCode && request.challengeId !== null;
    if (!canRetry || getErrorReason(error) !== 'wrongCode') throw error;
    return requestToken(null).catch((retryError: Error) => {
      throw isConnectionError(retryError) ? retryError : error;
    });
  }
}
