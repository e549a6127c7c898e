import type { Backend } from '@/services/backend/Backend';
import type { Billing } from './Billing';
import { ServerBilling } from './ServerBilling';

export interface BillingServices {
  billing: Billing;
}

export function createPhoneBillingServices(backend: Backend): BillingServices {
  return { billing: new ServerBilling(backend.callFunction) };
}
