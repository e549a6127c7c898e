import type { FirebaseBackend } from '../backend/createFirebaseBackend';
import { createFirestoreCatalogue } from './createFirestoreCatalogue';
import type { MeditationServices } from './MeditationServices';
import { phoneAudioFiles } from './phoneAudioFiles';
import { phoneSpeech } from './phoneSpeech';
import { PhoneTrack } from './PhoneTrack';

export type * from './MeditationServices';

export function createPhoneMeditationServices(backend: FirebaseBackend): MeditationServices {
  return {
    remoteCatalogue: createFirestoreCatalogue(backend.firestore),
    audioOutput: { startTrack: (options) => new PhoneTrack(options) },
    audioFiles: phoneAudioFiles,
    speech: phoneSpeech,
  };
}
