import { initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import {
  createFirebaseBackend,
  type FirebaseBackend,
} from '@/services/backend/createFirebaseBackend';
import { getFunctionsUrl, PROJECT_ID, type BackendAddress } from '../ports';

let appCount = 0;

// Tests provoke refusals and outages, and the SDK would log each one besides rejecting.
setLogLevel('silent');

function createApp(): FirebaseApp {
  appCount += 1;
  return initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, `app-${appCount}`);
}

/** The production backend code, connected to the emulators. Each call is a separate phone. */
export function createEmulatorBackend(
  address: BackendAddress,
  persistence: Persistence = inMemoryPersistence,
): FirebaseBackend {
  const { host, ports } = address;
  const app = createApp();
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return createFirebaseBackend({
    auth,
    firestore,
    functions,
    functionsUrl: getFunctionsUrl(address),
  });
}

/** A client that bypasses the rules, which only the emulator allows. */
export function createAdminFirestore({ host, ports }: BackendAddress): Firestore {
  const firestore = getFirestore(createApp());
  connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: 'owner' });
  return firestore;
}
