import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';

export type SharingServices = Record<never, never>;

export const createPhoneSharingServices: (backend: FirebaseBackend) => SharingServices = () => ({});
