import type { Entitlement, PlanOffer } from '@midpath/core';
import { BackendError, type CallFunction } from '@/services/backend/Backend';
import type { Billing, StoreFailure } from './Billing';

const STORE_UNAVAILABLE: StoreFailure = 'storeUnavailable';

/** The app links no billing library, so it cannot reach StoreKit or Play Billing to sell a plan. */
export class ServerBilling implements Billing {
  constructor(private readonly callFunction: CallFunction) {}

  getPlans(): Promise<PlanOffer[]> {
    return Promise.reject(new BackendError(STORE_UNAVAILABLE));
  }

  purchase(): Promise<Entitlement> {
    return Promise.reject(new BackendError(STORE_UNAVAILABLE));
  }

  restore(): Promise<Entitlement> {
    return this.callFunction('restorePurchases', null);
  }

  getEntitlement(): Promise<Entitlement> {
    return this.callFunction('getEntitlement', null);
  }
}
