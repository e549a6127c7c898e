import type { Backend } from '@/services/backend/Backend';
import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';
import type { MeditationServices, Speech } from '@/services/meditations';
import { createFirestoreCatalogue } from '@/services/meditations/createFirestoreCatalogue';
import { FakeAudioFiles } from './FakeAudioFiles';
import { FakeAudioOutput } from './FakeAudioOutput';
import { FakeRemoteCatalogue } from './FakeRemoteCatalogue';

class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];
  isSpeaking = false;

  speakText(text: string): void {
    this.spokenTexts.push(text);
    this.isSpeaking = true;
  }

  stopSpeaking(): void {
    this.isSpeaking = false;
  }
}

/** The catalogue is Firestore's when `backend` is connected to the emulators. */
export function createFakeMeditationServices(
  backend: Backend | FirebaseBackend,
): MeditationServices {
  return {
    remoteCatalogue:
      'firestore' in backend
        ? createFirestoreCatalogue(backend.firestore)
        : new FakeRemoteCatalogue(),
    audioOutput: new FakeAudioOutput(),
    audioFiles: new FakeAudioFiles(),
    speech: new FakeSpeech(),
  };
}
