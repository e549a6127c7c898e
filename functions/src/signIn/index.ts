import { signInCodeRequestSchema, signInCodeVerificationSchema } from '@midpath/core';
import { onCall } from 'firebase-functions/https';
import { getClientIpAddress, parseRequest, type CallableFunctions } from '../shared/callables';
import type { ServerContext } from '../shared/ServerContext';
import { requestSignInCode } from './requestSignInCode';
import type { SignInDependencies } from './SignInContext';
import { verifySignInCode } from './verifySignInCode';

export type { SignInDependencies };

export function createSignInFunctions(
  server: ServerContext,
  dependencies: SignInDependencies,
): CallableFunctions<'requestSignInCode' | 'verifySignInCode'> {
  const context = { ...server, ...dependencies };
  const { secrets, mailer } = dependencies;
  return {
    requestSignInCode: onCall({ secrets: [...secrets, ...mailer.secrets] }, async (request) => {
      const { email } = parseRequest(signInCodeRequestSchema, request.data);
      await requestSignInCode(context, {
        email,
        ipAddress: getClientIpAddress(request.rawRequest),
      });
      return null;
    }),
    verifySignInCode: onCall({ secrets }, (request) =>
      verifySignInCode(context, parseRequest(signInCodeVerificationSchema, request.data)),
    ),
  };
}
