import {
  DAY_MS,
  MONTH_COUNT_BY_PLAN,
  type Entitlement,
  type Plan,
  type PlanOffer,
} from '@midpath/core';
import { BackendError, type Backend } from '@/services/backend/Backend';
import type { Billing, StoreFailure } from '@/services/billing/Billing';
import { ServerBilling } from '@/services/billing/ServerBilling';
import type { StorePurchase } from '../../functions/src/subscription/PurchaseVerifier';

const SAMPLE_OFFERS: PlanOffer[] = [
  { plan: 'month', price: 5.99, currencyCode: 'USD' },
  { plan: 'sixMonth', price: 26.99, currencyCode: 'USD' },
];

/** A store whose receipts `fakePurchaseVerifier` accepts. The server writes every entitlement. */
export class FakeBilling implements Billing {
  /** How every purchase fails, or null if it succeeds. */
  failure: StoreFailure | null = null;
  latencyMs = 0;
  private uid: string | undefined;
  private readonly serverBilling: ServerBilling;

  constructor(private readonly backend: Backend) {
    this.serverBilling = new ServerBilling(backend.callFunction);
    backend.auth.observeUid((uid) => (this.uid = uid ?? undefined));
  }

  async getPlans(): Promise<PlanOffer[]> {
    await this.simulateLatency();
    if (this.failure === 'storeUnavailable') throw new BackendError(this.failure);
    return SAMPLE_OFFERS;
  }

  async purchase(plan: Plan): Promise<Entitlement> {
    await this.simulateLatency();
    if (this.failure) throw new BackendError(this.failure);
    return this.grantEntitlement(plan);
  }

  async restore(): Promise<Entitlement> {
    await this.simulateLatency();
    return this.serverBilling.restore();
  }

  getEntitlement(): Promise<Entitlement> {
    return this.serverBilling.getEntitlement();
  }

  grantEntitlement(plan: Plan, { willRenew = true } = {}): Promise<Entitlement> {
    const expiresAt = Date.now() + MONTH_COUNT_BY_PLAN[plan] * 30 * DAY_MS;
    return this.sendReceipt({ plan, active: true, expiresAt, willRenew });
  }

  async expireEntitlement(): Promise<Entitlement> {
    const { plan } = await this.getEntitlement();
    return this.sendReceipt({
      plan: plan === 'none' ? 'month' : plan,
      active: false,
      expiresAt: Date.now(),
      willRenew: false,
    });
  }

  private sendReceipt(
    state: Omit<StorePurchase, 'purchaseId' | 'accountId'>,
  ): Promise<Entitlement> {
    const purchase: StorePurchase = { ...state, purchaseId: 'fake', accountId: this.uid };
    return this.backend.callFunction('verifyPurchase', {
      store: 'appStore',
      token: JSON.stringify(purchase),
    });
  }

  private simulateLatency(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }
}
