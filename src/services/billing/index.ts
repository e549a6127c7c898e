import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';

export type BillingServices = Record<never, never>;

export const createPhoneBillingServices: (backend: FirebaseBackend) => BillingServices = () => ({});
