import type { Backend } from '@/services/backend/Backend';
import type { BillingServices } from '@/services/billing';

export const createFakeBillingServices: (backend: Backend) => BillingServices = () => ({});
