import type { Entitlement, Plan, PlanOffer } from '@midpath/core';

/** The `BackendError` reasons that come from the phone's store, and not from the server. */
export type StoreFailure = 'storeUnavailable' | 'purchaseCancelled' | 'purchaseFailed' | 'timeout';

/** Every method rejects with `BackendError`. Each entitlement is the one that the server holds. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
