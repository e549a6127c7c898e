import type { Plan, PlanOffer, PurchaseReceipt } from '@midpath/core';
import { BackendError } from '@/services/backend/Backend';
import type { StoreFailure } from './Billing';

/** StoreKit or Play Billing. Every method rejects with a `BackendError` whose reason is a `StoreFailure`. */
export interface StoreClient {
  getPlans(): Promise<PlanOffer[]>;
  /** Passes the signed-in uid to the store, as `appAccountToken` or `obfuscatedAccountId`. */
  buyPlan(plan: Plan): Promise<PurchaseReceipt>;
  /** Returns the current subscriptions of the phone's store account. */
  listReceipts(): Promise<PurchaseReceipt[]>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BackendError('storeUnavailable' satisfies StoreFailure));
}

/** The app links no billing library, so it cannot reach either store to sell a plan. */
export const unavailableStoreClient: StoreClient = {
  getPlans: rejectAsUnavailable,
  buyPlan: rejectAsUnavailable,
  listReceipts: () => Promise.resolve([]),
};
