import {
  DAY_MS,
  MONTH_COUNT_BY_PLAN,
  type Entitlement,
  type Plan,
  type PlanOffer,
  type PurchaseReceipt,
} from '@midpath/core';
import { BackendError, type Backend } from '@/services/backend/Backend';
import type { Billing, StoreFailure } from '@/services/billing/Billing';
import { ServerBilling } from '@/services/billing/ServerBilling';
import type { StoreClient } from '@/services/billing/StoreClient';
import type { StorePurchase } from '../../functions/src/subscription/PurchaseVerifier';

const SAMPLE_OFFERS: PlanOffer[] = [
  { plan: 'month', price: 5.99, currencyCode: 'USD' },
  { plan: 'sixMonth', price: 26.99, currencyCode: 'USD' },
];

type PurchaseState = Omit<StorePurchase, 'purchaseId' | 'accountId'>;

function buildActiveState(plan: Plan): PurchaseState {
  const expiresAt = Date.now() + MONTH_COUNT_BY_PLAN[plan] * 30 * DAY_MS;
  return { plan, active: true, expiresAt, willRenew: true };
}

/** A store whose receipts `fakePurchaseVerifier` accepts. The server writes every entitlement. */
export class FakeBilling implements Billing, StoreClient {
  /** How every purchase fails, or null if it succeeds. */
  failure: StoreFailure | null = null;
  latencyMs = 0;
  private uid: string | undefined;
  /** The store's record of the last charge. */
  private receipt: PurchaseReceipt | null = null;
  private readonly serverBilling: ServerBilling;

  constructor(private readonly backend: Backend) {
    this.serverBilling = new ServerBilling(backend.callFunction, this);
    backend.auth.observeUid((uid) => (this.uid = uid ?? undefined));
  }

  async getPlans(): Promise<PlanOffer[]> {
    await this.simulateLatency();
    if (this.failure === 'storeUnavailable') throw new BackendError(this.failure);
    return SAMPLE_OFFERS;
  }

  async buyPlan(plan: Plan): Promise<PurchaseReceipt> {
    await this.simulateLatency();
    if (this.failure) throw new BackendError(this.failure);
    return this.issueReceipt(buildActiveState(plan));
  }

  async listReceipts(): Promise<PurchaseReceipt[]> {
    await this.simulateLatency();
    return this.receipt ? [this.receipt] : [];
  }

  purchase(plan: Plan): Promise<Entitlement> {
    return this.serverBilling.purchase(plan);
  }

  restore(): Promise<Entitlement> {
    return this.serverBilling.restore();
  }

  getEntitlement(): Promise<Entitlement> {
    return this.serverBilling.getEntitlement();
  }

  grantEntitlement(plan: Plan, { willRenew = true } = {}): Promise<Entitlement> {
    return this.sendReceipt({ ...buildActiveState(plan), willRenew });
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

  private issueReceipt(state: PurchaseState): PurchaseReceipt {
    const purchase: StorePurchase = { ...state, purchaseId: 'fake', accountId: this.uid };
    this.receipt = { store: 'appStore', token: JSON.stringify(purchase) };
    return this.receipt;
  }

  private sendReceipt(state: PurchaseState): Promise<Entitlement> {
    return this.backend.callFunction('verifyPurchase', this.issueReceipt(state));
  }

  private simulateLatency(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }
}
