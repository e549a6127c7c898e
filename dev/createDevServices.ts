import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Services } from '@/services';
import { createAuthPersistence } from '@/services/backend/createAuthPersistence';
import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';
import { createPhoneDeviceServices } from '@/services/device/createPhoneDeviceServices';
import { phoneDeviceLock } from '@/services/deviceLock/phoneDeviceLock';
import { phoneDocuments } from '@/services/documents/phoneDocuments';
import { PhoneRichTextEditor } from '@/services/editor/PhoneRichTextEditor';
import { phoneFilePicker } from '@/services/filePicker/phoneFilePicker';
import { PhonePush } from '@/services/push/PhonePush';
import { createAesCipher } from '@/services/storage/createAesCipher';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { phoneSecretStorage } from '@/services/storage/phoneSecretStorage';
import { createAdminFirestore, createEmulatorBackend } from './backend/createEmulatorBackend';
import { browserDocuments } from './documents/browserDocuments';
import { PreviewRichTextEditor } from './editor/PreviewRichTextEditor';
import { getBackendAddress, IS_BROWSER } from './environment';
import { FakeDeviceLock, FakeNetwork } from './fakes/fakeDevice';
import { failRequestsWhileOffline } from './fakes/interceptRequests';
import { browserFilePicker } from './imports/browserFilePicker';
import { createDevMeditationServices } from './meditations/devServices';
import { PreviewTimePicker } from './preview/PreviewTimePicker';
import { FakePush } from './reminders/FakePush';
import { FakeBilling } from './subscription/FakeBilling';

/** `Services`, with the controls that the dev panel uses. */
export interface DevServices extends Services {
  adminFirestore: Firestore;
  backend: FirebaseBackend;
  billing: FakeBilling;
  network: FakeNetwork;
}

export function createDevServices(): DevServices {
  const address = getBackendAddress();
  const encryptedStorage = new EncryptedStorage(
    AsyncStorage,
    createAesCipher(IS_BROWSER ? AsyncStorage : phoneSecretStorage),
  );
  const persistence = IS_BROWSER
    ? browserLocalPersistence
    : createAuthPersistence(encryptedStorage);
  const network = new FakeNetwork();
  const backend = failRequestsWhileOffline(createEmulatorBackend(address, persistence), network);
  const deviceServices = createPhoneDeviceServices();
  deviceServices.network.observeOnline((isOnline) => network.setOnline(isOnline));
  const push = IS_BROWSER ? new FakePush() : new PhonePush();

  return {
    ...deviceServices,
    backend,
    network,
    encryptedStorage,
    plainStorage: AsyncStorage,
    adminFirestore: createAdminFirestore(address),
    crashReporter: { reportError: (error) => console.error(error) },
    deviceLock: IS_BROWSER ? new FakeDeviceLock() : phoneDeviceLock,
    screenReader: IS_BROWSER
      ? { focusElement: (element) => element.focus() }
      : deviceServices.screenReader,
    TimePicker: IS_BROWSER ? PreviewTimePicker : deviceServices.TimePicker,
    RichTextEditor: IS_BROWSER ? PreviewRichTextEditor : PhoneRichTextEditor,
    documents: IS_BROWSER ? browserDocuments : phoneDocuments,
    filePicker: IS_BROWSER ? browserFilePicker : phoneFilePicker,
    billing: new FakeBilling(backend),
    push,
    notificationCenter: push,
    ...createDevMeditationServices(backend),
  };
}
