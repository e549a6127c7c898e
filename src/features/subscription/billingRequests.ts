import type { Plan, PlanOffer } from '@midpath/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRequest, type Request } from '@/hooks';
import { BackendError, useServices } from '@/services';
import { useAccount } from '@/store';
import type { Account } from '@/sync';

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

export function usePurchaseRequest(): Request<[Plan]> {
  const { billing } = useServices();
  const account = useAccount();
  return useRequest(async (plan: Plan) => {
    // Another phone, or an attempt that timed out, may already have paid.
    const currentEntitlement = await billing.getEntitlement();
    const { active } = currentEntitlement.active
      ? currentEntitlement
      : await billing.purchase(plan);
    if (!active) throw new BackendError('purchaseFailed');
    await pullEntitlement(account);
  });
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
