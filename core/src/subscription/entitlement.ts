import type { Plan } from './plans';

export const PURCHASE_STORES = ['appStore', 'googlePlay'] as const;

export type PurchaseStore = (typeof PURCHASE_STORES)[number];

/** Written by the server. The row id is `SINGLETON_ROW_ID`. */
export interface Entitlement {
  plan: 'none' | Plan;
  active: boolean;
  expiresAt: number;
  /** Whether the store will charge again at `expiresAt`. */
  willRenew: boolean;
  store: PurchaseStore | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  plan: 'none',
  active: false,
  expiresAt: 0,
  willRenew: false,
  store: null,
};

export type SubscriptionStatus = 'free' | 'renewing' | 'ending' | 'expired';

export function isSubscribedStatus(status: SubscriptionStatus): boolean {
  return status === 'renewing' || status === 'ending';
}

/** Offline, the last known entitlement holds until its `expiresAt`. */
export function isEntitled(
  entitlement: Pick<Entitlement, 'active' | 'expiresAt'> | undefined,
  now: number,
): boolean {
  return entitlement !== undefined && entitlement.active && entitlement.expiresAt > now;
}

export function getSubscriptionStatus(entitlement: Entitlement, now: number): SubscriptionStatus {
  if (isEntitled(entitlement, now)) return entitlement.willRenew ? 'renewing' : 'ending';
  return entitlement.plan === 'none' ? 'free' : 'expired';
}

/** Returns the entitlement of the current purchase that expires last, or else of the last to expire. */
export function deriveEntitlement(purchases: readonly Entitlement[], now: number): Entitlement {
  const sortedPurchases = [...purchases].sort((left, right) => right.expiresAt - left.expiresAt);
  const currentPurchase = sortedPurchases.find((purchase) => isEntitled(purchase, now));
  const { plan, expiresAt, willRenew, store } =
    currentPurchase ?? sortedPurchases[0] ?? NO_ENTITLEMENT;
  return { plan, active: currentPurchase !== undefined, expiresAt, willRenew, store };
}
