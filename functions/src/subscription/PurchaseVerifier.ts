import type { Plan } from '@midpath/core';

/** A verification makes at most two requests, and the app waits 15 s for it. */
export const STORE_TIMEOUT_MS = 6000;

/** A subscription's current state, as its store reports it. */
export interface StorePurchase {
  /** Stays the same across renewals. */
  purchaseId: string;
  /** The uid that the app passed to the store with the purchase. */
  accountId: string | undefined;
  plan: Plan;
  active: boolean;
  expiresAt: number;
  willRenew: boolean;
  /** Present while the store awaits confirmation that access was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface PurchaseVerifier {
  /** Resolves with null if `token` is not a purchase of a Midpath plan. Rejects if the store fails. */
  fetchPurchase(token: string): Promise<StorePurchase | null>;
}
