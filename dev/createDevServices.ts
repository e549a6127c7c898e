import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Services } from '@/services';
import { createAuthPersistence } from '@/services/backend/createAuthPersistence';
import type { FirebaseBackend } from '@/services/backend/createFirebaseBackend';
import { createPhoneDeviceServices } from '@/services/device/createPhoneDeviceServices';
import { phoneDeviceLock } from '@/services/deviceLock/phoneDeviceLock';
import { createAesCipher } from '@/services/storage/createAesCipher';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { phoneSecretStorage } from '@/services/storage/phoneSecretStorage';
import { createAdminFirestore, createEmulatorBackend } from './backend/createEmulatorBackend';
import { createDevDocumentServices } from './documents/devServices';
import { createDevEditorServices } from './editor/devServices';
import { getBackendAddress, IS_BROWSER } from './environment';
import { FakeDeviceLock, FakeNetwork } from './fakes/fakeDevice';
import { failRequestsWhileOffline } from './fakes/interceptRequests';
import { createDevMeditationServices } from './meditations/devServices';
import { PreviewTimePicker } from './preview/PreviewTimePicker';
import { createFakePushServices } from './reminders/fakeServices';
import { createFakeBillingServices } from './subscription/fakeServices';

/** `Services`, with the controls that the dev panel uses. */
export type DevServices = Services &
  ReturnType<typeof createFakeBillingServices> &
  ReturnType<typeof createFakePushServices> & {
    backend: FirebaseBackend;
    network: FakeNetwork;
    adminFirestore: Firestore;
  };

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

  return {
    ...deviceServices,
    backend,
    network,
    encryptedStorage,
    plainStorage: AsyncStorage,
    adminFirestore: createAdminFirestore(address),
    crashReporter: { reportError: (error) => console.error(error) },
    deviceLock: IS_BROWSER ? new FakeDeviceLock() : phoneDeviceLock,
    TimePicker: IS_BROWSER ? PreviewTimePicker : deviceServices.TimePicker,
    ...createFakeBillingServices(backend),
    ...createFakePushServices(),
    ...createDevDocumentServices(),
    ...createDevEditorServices(),
    ...createDevMeditationServices(backend),
  };
}
