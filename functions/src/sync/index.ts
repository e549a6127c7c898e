import { needsCardReconciliation } from '@midpath/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { CallableFunctions } from '../shared/callables';
import { allowAnyCaller, defineCallable, emptyRequestSchema } from '../shared/defineCallable';
import type { ServerContext } from '../shared/ServerContext';
import { deleteWithdrawnCopies } from '../sharing/sentCopies';
import { purgeDeletedRows } from './purgeDeletedRows';
import { reconcileCard } from './reconcileCard';

export function createSyncFunctions(context: ServerContext): CallableFunctions<'getServerTime'> {
  return {
    getServerTime: defineCallable(context, {
      authorize: allowAnyCaller,
      schema: emptyRequestSchema,
      handleRequest: async () => ({ now: context.getNow() }),
    }),

    purgeDeletedRows: onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 1800 }, () =>
      purgeDeletedRows(context),
    ),

    reconcileCardRows: onDocumentUpdated(
      { document: 'users/{uid}/diaryEntries/{date}', retry: true },
      async ({ data, params }) => {
        if (!data || !needsCardReconciliation(data.before.data(), data.after.data())) return;
        await reconcileCard(context.database, params.uid, params.date);
        await deleteWithdrawnCopies(context, params.uid, 'diaryEntries', params.date);
      },
    ),
  };
}
