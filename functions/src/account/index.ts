import { idField } from '@midpath/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { object } from 'yup';
import { getCallerUid, isAccountDeleted, type CallableFunctions } from '../shared/callables';
import { allowAnyCaller, defineCallable, emptyRequestSchema } from '../shared/defineCallable';
import type { ServerContext } from '../shared/ServerContext';
import { eraseDeletedAccounts } from './eraseDeletedAccounts';
import { requestAccountDeletion } from './requestAccountDeletion';

export function createAccountFunctions(
  context: ServerContext,
): CallableFunctions<'deleteAccount' | 'isAccountDeleted'> {
  return {
    // A blocked uid may call this, so that a phone can retry after a lost response.
    deleteAccount: defineCallable(context, {
      authorize: async (_database, request) => getCallerUid(request),
      schema: emptyRequestSchema,
      handleRequest: async ({ auth }, uid) => {
        await requestAccountDeletion(context, uid);
        return { customToken: await auth.createCustomToken(uid) };
      },
    }),
    isAccountDeleted: defineCallable(context, {
      authorize: allowAnyCaller,
      schema: object({ uid: idField }),
      handleRequest: ({ database }, _caller, { uid }) => isAccountDeleted(database, uid),
    }),
    eraseDeletedAccounts: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 1800 }, () =>
      eraseDeletedAccounts(context),
    ),
  };
}
