import type { Backend } from '@/services/backend/Backend';
import { FakeBilling } from './FakeBilling';

export function createFakeBillingServices(backend: Backend): { billing: FakeBilling } {
  return { billing: new FakeBilling(backend) };
}
