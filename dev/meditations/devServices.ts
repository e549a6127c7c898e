import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';
import { createPhoneMeditationServices, type MeditationServices } from '@/services/meditations';
import { IS_BROWSER } from '../environment';
import { browserAudioFiles } from './browserAudioFiles';

export function createDevMeditationServices(backend: FirebaseBackend): MeditationServices {
  const phoneServices = createPhoneMeditationServices(backend);
  return IS_BROWSER ? { ...phoneServices, audioFiles: browserAudioFiles } : phoneServices;
}
