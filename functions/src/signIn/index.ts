import { signInCodeRequestSchema, signInCodeVerificationSchema } from '@midpath/core';
import { getClientIpAddress, type CallableFunctions } from '../shared/callables';
import { allowAnyCaller, defineCallable } from '../shared/defineCallable';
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
    requestSignInCode: defineCallable(context, {
      secrets: [...secrets, ...mailer.secrets],
      authorize: async (_database, { rawRequest }) => getClientIpAddress(rawRequest),
      schema: signInCodeRequestSchema,
      handleRequest: async (_context, ipAddress, { email }) => {
        await requestSignInCode(context, { email, ipAddress });
        return null;
      },
    }),
    verifySignInCode: defineCallable(context, {
      secrets,
      authorize: allowAnyCaller,
      schema: signInCodeVerificationSchema,
      handleRequest: (_context, _caller, request) => verifySignInCode(context, request),
    }),
  };
}
