import { HOUR_MS, purchaseReceiptSchema } from '@midpath/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { requireActiveUser, type CallableFunctions } from '../shared/callables';
import { defineCallable, emptyRequestSchema } from '../shared/defineCallable';
import { computeSha256 } from '../shared/computeSha256';
import { enforceRateLimit } from '../shared/rateLimit';
import type { ServerContext } from '../shared/ServerContext';
import { readEntitlement } from './purchaseRecords';
import { renewEntitlements } from './renewEntitlements';
import type { SubscriptionDependencies } from './SubscriptionContext';
import { restorePurchases, verifyPurchase } from './verifyPurchase';

export type { SubscriptionDependencies };

/** Per account. All accounts share each store's API quota. */
const STORE_REQUEST_LIMITS = [{ maxCount: 60, windowMs: HOUR_MS }];

function limitStoreRequests(server: ServerContext, uid: string): Promise<void> {
  const uidHash = computeSha256(uid);
  return enforceRateLimit(server, `storeRequest-${uidHash}`, STORE_REQUEST_LIMITS);
}

export function createSubscriptionFunctions(
  server: ServerContext,
  dependencies: SubscriptionDependencies,
): CallableFunctions<'verifyPurchase' | 'restorePurchases' | 'getEntitlement'> {
  const context = { ...server, ...dependencies };
  const { secrets } = context;
  return {
    verifyPurchase: defineCallable(context, {
      secrets,
      authorize: requireActiveUser,
      schema: purchaseReceiptSchema,
      handleRequest: async (_context, uid, receipt) => {
        await limitStoreRequests(server, uid);
        return verifyPurchase(context, uid, receipt);
      },
    }),
    restorePurchases: defineCallable(context, {
      secrets,
      authorize: requireActiveUser,
      schema: emptyRequestSchema,
      handleRequest: async (_context, uid) => {
        await limitStoreRequests(server, uid);
        return restorePurchases(context, uid);
      },
    }),
    getEntitlement: defineCallable(server, {
      authorize: requireActiveUser,
      schema: emptyRequestSchema,
      handleRequest: (_context, uid) => readEntitlement(server, uid),
    }),
    renewEntitlements: onSchedule(
      { schedule: 'every 5 minutes', timeoutSeconds: 540, secrets },
      () => renewEntitlements(context),
    ),
  };
}
