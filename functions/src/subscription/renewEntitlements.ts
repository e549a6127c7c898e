import { MINUTE_MS } from '@midpath/core';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runConcurrently, throwJobErrors } from '../shared/jobs';
import { EXTENSION_LEAD_MS, updateEntitlement, type PurchaseRecord } from './purchaseRecords';
import type { SubscriptionContext } from './SubscriptionContext';
import { refreshPurchase } from './verifyPurchase';

export const PAGE_SIZE = 100;
const WORKER_COUNT = 20;
/** No page of store checks starts after this, so that a run ends at about the time the next begins. */
const CHECK_DURATION_LIMIT_MS = 4 * MINUTE_MS;

/** Runs `task` on the results of `query`, one page in memory at a time. Returns the errors. */
async function processPages(
  query: Query,
  task: (document: QueryDocumentSnapshot) => Promise<void>,
  shouldContinue = (): boolean => true,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  let pageQuery = query.limit(PAGE_SIZE);
  while (shouldContinue()) {
    const { docs } = await pageQuery.get();
    errors.push(...(await runConcurrently(docs, WORKER_COUNT, task)));
    if (docs.length < PAGE_SIZE) break;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
  return errors;
}

async function refreshDuePurchase(
  context: SubscriptionContext,
  document: QueryDocumentSnapshot,
): Promise<void> {
  try {
    await refreshPurchase(context, document.data() as PurchaseRecord);
  } catch (error) {
    // The record stays due, but sorts after the others so that it cannot starve them.
    await document.ref.update({ nextCheckAt: context.getNow() });
    throw error;
  }
}

/**
 * Checks the due purchases with their stores. Each entitlement near or past its `expiresAt` is then
 * extended if its purchase awaits a check. Any other that has expired gets `active: false`: only
 * that write closes a provider's open listener. Throws at the end if any document failed.
 */
export async function renewEntitlements(context: SubscriptionContext): Promise<void> {
  const { database, getNow } = context;
  const startTime = getNow();

  const refreshErrors = await processPages(
    database
      .collectionGroup('purchases')
      .where('nextCheckAt', '<=', startTime)
      .orderBy('nextCheckAt'),
    (document) => refreshDuePurchase(context, document),
    () => getNow() < startTime + CHECK_DURATION_LIMIT_MS,
  );
  const expiryErrors = await processPages(
    database
      .collectionGroup('entitlements')
      .where('active', '==', true)
      .where('expiresAt', '<=', startTime + EXTENSION_LEAD_MS)
      .orderBy('expiresAt'),
    (document) => updateEntitlement(context, document.get('userId')),
  );
  throwJobErrors('renewEntitlements', [...refreshErrors, ...expiryErrors]);
}
