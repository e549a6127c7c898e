import { signInCodeRequestSchema, signInCodeVerificationSchema } from '@midpath/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import type { CallableFunctions } from '../shared/callables';
import { defineCallable } from '../shared/defineCallable';
import { getClientNetwork, type ClientNetwork } from '../shared/getClientNetwork';
import type { ServerContext } from '../shared/ServerContext';
import { consumeCode } from './consumeCode';
import { findOrCreateAccount } from './identities';
import { sendCode } from './sendCode';
import type { SignInDependencies } from './SignInContext';

export type { SignInDependencies };

/** Anyone may call these functions, and is known only by their network. */
async function identifyNetwork(
  _database: Firestore,
  request: CallableRequest,
): Promise<ClientNetwork> {
  return getClientNetwork(request.rawRequest);
}

export function createSignInFunctions(
  server: ServerContext,
  dependencies: SignInDependencies,
): CallableFunctions<'requestSignInCode' | 'verifySignInCode'> {
  const context = { ...server, ...dependencies };
  const { secrets, mailer } = dependencies;
  return {
    requestSignInCode: defineCallable(context, {
      secrets: [...secrets, ...mailer.secrets],
      authorize: identifyNetwork,
      schema: signInCodeRequestSchema,
      handleRequest: (_context, network, { email }) =>
        sendCode(context, { action: 'signIn', email, network }),
    }),
    verifySignInCode: defineCallable(context, {
      secrets,
      authorize: identifyNetwork,
      schema: signInCodeVerificationSchema,
      handleRequest: async ({ auth }, network, request) => {
        await consumeCode(context, { ...request, action: 'signIn', network });
        const uid = await findOrCreateAccount(context, request.email);
        return { customToken: await auth.createCustomToken(uid) };
      },
    }),
  };
}
