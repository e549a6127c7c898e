import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';
import type { MeditationServices } from '@/services/meditations';

export const createDevMeditationServices: (
  backend: FirebaseBackend,
) => MeditationServices = () => ({});
