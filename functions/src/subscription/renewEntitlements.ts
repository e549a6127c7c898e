import { isEntitled, type Entitlement } from '@midpath/core';
import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { addSyncedAt } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import type { PurchaseRecord } from './purchaseRecords';
import type { SubscriptionContext } from './SubscriptionContext';
import { refreshPurchase } from './verifyPurchase';

/** With every store request timing out, a run still ends within the function's 540 s limit. */
const MAX_PURCHASE_COUNT_PER_RUN = 500;
const BATCH_SIZE = 20;

/** Runs `task` on every document, `BATCH_SIZE` at a time. Returns the errors. */
async function runInBatches(
  documents: QueryDocumentSnapshot[],
  task: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (let index = 0; index < documents.length; index += BATCH_SIZE) {
    const batch = documents.slice(index, index + BATCH_SIZE);
    await Promise.all(
      batch.map((document) => task(document).catch((error: unknown) => errors.push(error))),
    );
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

function expireEntitlement(
  { database, getNow }: ServerContext,
  reference: DocumentReference,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const entitlement = (await transaction.get(reference)).data() as Entitlement | undefined;
    const now = getNow();
    if (entitlement && !isEntitled(entitlement, now)) {
      transaction.update(reference, addSyncedAt({ active: false, updatedAt: now }));
    }
  });
}

/**
 * Checks the due purchases with their stores, then writes `active: false` to every entitlement that
 * is still past its `expiresAt`, even during a store outage: only that write closes a provider's
 * open listener. Throws at the end if any document failed.
 */
export async function renewEntitlements(context: SubscriptionContext): Promise<void> {
  const { database } = context;
  const startTime = context.getNow();

  const duePurchases = await database
    .collectionGroup('purchases')
    .where('nextCheckAt', '<=', startTime)
    .orderBy('nextCheckAt')
    .limit(MAX_PURCHASE_COUNT_PER_RUN)
    .get();
  const refreshErrors = await runInBatches(duePurchases.docs, (document) =>
    refreshDuePurchase(context, document),
  );

  const expiredEntitlements = await database
    .collectionGroup('entitlements')
    .where('active', '==', true)
    .where('expiresAt', '<=', startTime)
    .get();
  const expiryErrors = await runInBatches(expiredEntitlements.docs, ({ ref }) =>
    expireEntitlement(context, ref),
  );

  const errors = [...refreshErrors, ...expiryErrors];
  if (errors.length > 0) {
    throw new AggregateError(errors, `renewEntitlements ended with errorCount=${errors.length}`);
  }
}
