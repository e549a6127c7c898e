import type { Backend } from '@/services/backend/Backend';
import type { MeditationServices } from '@/services/meditations';

export const createFakeMeditationServices: (backend: Backend) => MeditationServices = () => ({});
