import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';

export type MeditationServices = Record<never, never>;

export const createPhoneMeditationServices: (
  backend: FirebaseBackend,
) => MeditationServices = () => ({});
