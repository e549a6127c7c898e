import type { PurchaseStore } from '@midpath/core';
import type { Secrets, ServerContext } from '../shared/ServerContext';
import type { PurchaseVerifier } from './PurchaseVerifier';

export interface SubscriptionDependencies {
  verifiers: Record<PurchaseStore, PurchaseVerifier>;
  secrets: Secrets;
}

export type SubscriptionContext = ServerContext & SubscriptionDependencies;
