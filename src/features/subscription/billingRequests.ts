import type { Plan, PlanOffer } from '@midpath/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRequest, type Request } from '@/hooks';
import { BackendError, useServices } from '@/services';
import type { Billing } from '@/services/billing/Billing';
import { useAccount } from '@/store';
import type { Account } from '@/sync';

interface PendingPurchase {
  plan: Plan;
  result: Promise<void>;
}

/** A purchase outlives the paywall that started it. */
const pendingPurchases = new WeakMap<Account, PendingPurchase>();

async function pullEntitlement(account: Account): Promise<void> {
  if (!(await account.syncNow(['entitlements']))) throw new BackendError('unreachable');
  // The rules may have refused a paid item while there was no subscription.
  void account.retryRefusedOperations();
}

/** Loads the store's offers on mount. `run` loads them again. */
export function usePlanOffers(): Request<[]> & { offers: PlanOffer[] | null } {
  const { billing } = useServices();
  const [offers, setOffers] = useState<PlanOffer[] | null>(null);
  const request = useRequest(async () => setOffers(await billing.getPlans()));
  const loadOffers = useEffectEvent(request.run);
  useEffect(() => void loadOffers(), []);
  return { ...request, offers };
}

async function purchasePlan(billing: Billing, account: Account, plan: Plan): Promise<void> {
  // Another phone, or an attempt that timed out, may already have paid.
  const currentEntitlement = await billing.getEntitlement();
  const { active } = currentEntitlement.active ? currentEntitlement : await billing.purchase(plan);
  if (!active) throw new BackendError('purchaseFailed');
  await pullEntitlement(account);
}

/** A paywall that opens during a purchase waits for that one. `resumedPlan` is then its plan. */
export function usePurchaseRequest(): Request<[Plan]> & { resumedPlan: Plan | undefined } {
  const { billing } = useServices();
  const account = useAccount();
  const [resumedPurchase] = useState(() => pendingPurchases.get(account));
  const request = useRequest((purchase: PendingPurchase) => purchase.result);

  function startPurchase(plan: Plan): PendingPurchase {
    const result = purchasePlan(billing, account, plan).finally(() =>
      pendingPurchases.delete(account),
    );
    pendingPurchases.set(account, { plan, result });
    return { plan, result };
  }

  const awaitPurchase = useEffectEvent(request.run);
  useEffect(() => {
    if (resumedPurchase) void awaitPurchase(resumedPurchase);
  }, [resumedPurchase]);

  return {
    ...request,
    run: (plan) => request.run(pendingPurchases.get(account) ?? startPurchase(plan)),
    resumedPlan: resumedPurchase?.plan,
  };
}

export function useRestoreRequest(): Request<[]> {
  const { billing } = useServices();
  const account = useAccount();
  return useRequest(async () => {
    const { active } = await billing.restore();
    await pullEntitlement(account);
    if (!active) throw new BackendError('nothingToRestore');
  });
}
