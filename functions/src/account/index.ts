import { idField } from '@midpath/core';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { object } from 'yup';
import {
  getCallerUid,
  isAccountDeleted,
  parseRequest,
  type CallableFunctions,
} from '../shared/callables';
import type { ServerContext } from '../shared/ServerContext';
import { eraseDeletedAccounts } from './eraseDeletedAccounts';
import { requestAccountDeletion } from './requestAccountDeletion';

export function createAccountFunctions(
  context: ServerContext,
): CallableFunctions<'deleteAccount' | 'isAccountDeleted'> {
  return {
    // A blocked uid may call this, so that a phone can retry after a lost response.
    deleteAccount: onCall(async (request) => {
      const uid = getCallerUid(request);
      await requestAccountDeletion(context, uid);
      return { customToken: await context.auth.createCustomToken(uid) };
    }),
    isAccountDeleted: onCall((request) =>
      isAccountDeleted(context.database, parseRequest(object({ uid: idField }), request.data).uid),
    ),
    eraseDeletedAccounts: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 1800 }, () =>
      eraseDeletedAccounts(context),
    ),
  };
}
