import type { Entitlement, Plan, PlanOffer } from '@midpath/core';
import type { CallFunction } from '@/services/backend/Backend';
import type { Billing } from './Billing';
import { unavailableStoreClient, type StoreClient } from './StoreClient';

/** Sends the store's receipts to the server, which alone decides the entitlement. */
export class ServerBilling implements Billing {
  constructor(
    private readonly callFunction: CallFunction,
    private readonly store: StoreClient = unavailableStoreClient,
  ) {}

  getPlans(): Promise<PlanOffer[]> {
    return this.store.getPlans();
  }

  async purchase(plan: Plan): Promise<Entitlement> {
    return this.callFunction('verifyPurchase', await this.store.buyPlan(plan));
  }

  /**
   * The store can hold a charge whose receipt never reached the server, and the server one from
   * another store. A failure is reported only if neither gives an active plan.
   */
  async restore(): Promise<Entitlement> {
    const errors = await this.sendStoreReceipts().catch((error: unknown) => [error]);
    const entitlement = await this.callFunction('restorePurchases', null);
    if (!entitlement.active && errors.length > 0) throw errors[0];
    return entitlement;
  }

  getEntitlement(): Promise<Entitlement> {
    return this.callFunction('getEntitlement', null);
  }

  /** Returns the error of each receipt that the server did not accept. */
  private async sendStoreReceipts(): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const receipt of await this.store.listReceipts()) {
      await this.callFunction('verifyPurchase', receipt).catch((error: unknown) =>
        errors.push(error),
      );
    }
    return errors;
  }
}
