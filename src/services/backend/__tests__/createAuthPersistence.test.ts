import { initializeApp, setLogLevel } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { createNodeCipher } from '@tests/support/createNodeCipher';
import { EncryptedStorage } from '../../storage/EncryptedStorage';
import { createAuthPersistence } from '../createAuthPersistence';

function failStorage() {
  throw new Error('simulated storage failure');
}

/** Starts Firebase Auth offline on a stored session, with `faults` assigned to the storage. */
async function launchAuth(appName, faults) {
  const plainStorage = new FakeKeyValueStorage();
  const storage = new EncryptedStorage(plainStorage, createNodeCipher());
  const user = {
    uid: 'user',
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'token' },
  };
  await storage.writeValue(`auth/firebase:authUser:key:${appName}`, JSON.stringify(user));
  Object.assign(plainStorage, faults);
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));

  const auth = initializeAuth(initializeApp({ apiKey: 'key' }, appName), {
    persistence: createAuthPersistence(storage),
  });
  await auth.authStateReady();
  return { auth, plainStorage };
}

// The SDK logs each simulated failure.
beforeAll(() => setLogLevel('silent'));
// The SDK leaves a request's timeout running after the request has failed.
beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

it('stays signed in when storage is full at launch', async () => {
  const { auth } = await launchAuth('full', { beforeWrite: failStorage });

  expect(auth.currentUser.uid).toBe('user');
});

it('keeps the stored session when it cannot be read at launch', async () => {
  const { plainStorage } = await launchAuth('unreadable', { beforeRead: failStorage });

  expect([...plainStorage.values.keys()]).toEqual([
    'midpath/auth/firebase:authUser:key:unreadable',
  ]);
});
