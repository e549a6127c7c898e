import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createAuthPersistence } from './backend/createAuthPersistence';
import { createFirebaseBackend } from './backend/createFirebaseBackend';
import { ServerBilling } from './billing/ServerBilling';
import { startSentry } from './crashReports/startSentry';
import { createPhoneDeviceServices } from './device/createPhoneDeviceServices';
import { phoneDeviceLock } from './deviceLock/phoneDeviceLock';
import { phoneDocuments } from './documents/phoneDocuments';
import { PhoneRichTextEditor } from './editor/PhoneRichTextEditor';
import { phoneFilePicker } from './filePicker/phoneFilePicker';
import { createPhoneMeditationServices } from './meditations';
import { PhonePush } from './push/PhonePush';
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
  const push = new PhonePush();

  return {
    backend,
    crashReporter,
    deviceLock: phoneDeviceLock,
    encryptedStorage,
    plainStorage: AsyncStorage,
    billing: new ServerBilling(backend.callFunction),
    documents: phoneDocuments,
    filePicker: phoneFilePicker,
    push,
    notificationCenter: push,
    RichTextEditor: PhoneRichTextEditor,
    ...createPhoneDeviceServices(),
    ...createPhoneMeditationServices(backend),
  };
}
