import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createAuthPersistence } from './backend/createAuthPersistence';
import { createFirebaseBackend } from './backend/createFirebaseBackend';
import { createPhoneBillingServices } from './billing';
import { startSentry } from './crashReports/startSentry';
import { createPhoneDeviceServices } from './device/createPhoneDeviceServices';
import { phoneDeviceLock } from './deviceLock/phoneDeviceLock';
import { createPhoneDocumentServices } from './documents';
import { createPhoneEditorServices } from './editor';
import { createPhoneMeditationServices } from './meditations';
import { createPhonePushServices } from './push';
import type { AppConfig } from './readAppConfig';
import type { Services } from './Services';
import { createAesCipher } from './storage/createAesCipher';
import { EncryptedStorage } from './storage/EncryptedStorage';
import { phoneSecretStorage } from './storage/phoneSecretStorage';

export function createPhoneServices(config: AppConfig): Services {
  const crashReporter = startSentry(config.sentryDsn);
  const encryptedStorage = new EncryptedStorage(AsyncStorage, createAesCipher(phoneSecretStorage));

  const app = initializeApp(config.firebase);
  const functions = getFunctions(app);
  const backend = createFirebaseBackend({
    auth: initializeAuth(app, { persistence: createAuthPersistence(encryptedStorage) }),
    firestore: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${config.firebase.projectId}.cloudfunctions.net`,
  });

  return {
    backend,
    crashReporter,
    deviceLock: phoneDeviceLock,
    encryptedStorage,
    plainStorage: AsyncStorage,
    ...createPhoneDeviceServices(),
    ...createPhoneBillingServices(backend),
    ...createPhoneDocumentServices(),
    ...createPhoneEditorServices(),
    ...createPhoneMeditationServices(backend),
    ...createPhonePushServices(),
  };
}
