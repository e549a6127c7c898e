import type { SubscriptionDependencies } from '../../functions/src/subscription';
import type { PurchaseVerifier } from '../../functions/src/subscription/PurchaseVerifier';

/** A token from `FakeBilling` is the purchase itself, as JSON. */
const fakePurchaseVerifier: PurchaseVerifier = {
  fetchPurchase: async (token) => JSON.parse(token),
};

export function createDevSubscriptionDependencies(): SubscriptionDependencies {
  return {
    secrets: [],
    verifiers: { appStore: fakePurchaseVerifier, googlePlay: fakePurchaseVerifier },
  };
}
