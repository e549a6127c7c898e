import type { Entitlement, PurchaseReceipt } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { createCallableError } from '../shared/callables';
import { computeSha256 } from '../shared/computeSha256';
import {
  computeNextCheckAt,
  getPurchaseCollection,
  readEntitlement,
  savePurchaseRecord,
  type PurchaseRecord,
} from './purchaseRecords';
import type { StorePurchase } from './PurchaseVerifier';
import type { SubscriptionContext } from './SubscriptionContext';

async function fetchPurchase(
  { verifiers }: SubscriptionContext,
  { store, token }: PurchaseReceipt,
): Promise<StorePurchase | null> {
  try {
    return await verifiers[store].fetchPurchase(token);
  } catch (error) {
    logger.error(`fetchPurchase failed for store=${store}: ${String(error)}`);
    throw createCallableError('unavailable', `store=${store} gave no valid response`, {
      reason: 'verificationUnavailable',
    });
  }
}

async function recordPurchase(
  context: SubscriptionContext,
  { uid, store, token, checkedAt }: Pick<PurchaseRecord, 'uid' | 'store' | 'token' | 'checkedAt'>,
  purchase: StorePurchase,
): Promise<void> {
  const { purchaseId, plan, active, expiresAt, willRenew, acknowledgePurchase } = purchase;
  await savePurchaseRecord(context, {
    id: computeSha256(`${store}:${purchaseId}`),
    uid,
    store,
    token,
    plan,
    active,
    expiresAt,
    willRenew,
    checkedAt,
    // The record stays due until the store reports the acknowledgement, so the job retries a failure.
    nextCheckAt: acknowledgePurchase ? checkedAt : computeNextCheckAt(purchase, checkedAt),
  });
  await acknowledgePurchase?.().catch((error: unknown) =>
    logger.error(`acknowledgePurchase failed for store=${store}: ${String(error)}`),
  );
}

/** Grants `uid` the purchase in `receipt`, provided that the store names `uid` as its buyer. */
export async function verifyPurchase(
  context: SubscriptionContext,
  uid: string,
  receipt: PurchaseReceipt,
): Promise<Entitlement> {
  const checkedAt = context.getNow();
  const purchase = await fetchPurchase(context, receipt);
  if (!purchase) {
    throw createCallableError('not-found', `store=${receipt.store} has no purchase for token`, {
      reason: 'purchaseNotFound',
    });
  }
  if (purchase.accountId !== uid) {
    throw createCallableError('permission-denied', "purchase.accountId is not the caller's uid", {
      reason: 'purchaseOnOtherAccount',
    });
  }
  await recordPurchase(context, { ...receipt, uid, checkedAt }, purchase);
  return readEntitlement(context, uid);
}

/**
 * Updates `record` from its store. It ends at once if the store names another account. If the store
 * does not list it, which a wrong setting can cause too, it runs to the end of its paid period.
 */
export async function refreshPurchase(
  context: SubscriptionContext,
  record: PurchaseRecord,
): Promise<void> {
  const checkedAt = context.getNow();
  const purchase = await fetchPurchase(context, record);
  if (purchase && (purchase.accountId ?? record.uid) === record.uid) {
    await recordPurchase(context, { ...record, checkedAt }, purchase);
    return;
  }
  const expiresAt = purchase ? Math.min(record.expiresAt, checkedAt) : record.expiresAt;
  const state = { active: record.active && expiresAt > checkedAt, expiresAt };
  const nextCheckAt = computeNextCheckAt(state, checkedAt);
  await savePurchaseRecord(context, { ...record, ...state, checkedAt, nextCheckAt });
}

export async function restorePurchases(
  context: SubscriptionContext,
  uid: string,
): Promise<Entitlement> {
  const { docs } = await getPurchaseCollection(context.database, uid).get();
  await Promise.all(
    docs.map((document) => refreshPurchase(context, document.data() as PurchaseRecord)),
  );
  return readEntitlement(context, uid);
}
