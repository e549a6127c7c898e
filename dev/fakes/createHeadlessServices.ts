import type { Backend } from '@/services/backend/Backend';
import type { CrashReporter } from '@/services/crashReports/CrashReporter';
import type { Cipher } from '@/services/storage/Cipher';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { FakeClock, FakeLifecycle, FakeNetwork } from './fakeDevice';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import type { HeadlessServices } from './HeadlessPhone';
import {
  failRequestsWhileOffline,
  interceptRequests,
  type RequestInterceptor,
} from './interceptRequests';

export interface FakeHeadlessServices extends HeadlessServices {
  plainStorage: FakeKeyValueStorage;
  network: FakeNetwork;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  /** Assign `intercept` to delay, count or fail requests. */
  requests: { intercept: RequestInterceptor };
  crashReporter: CrashReporter & { errors: unknown[] };
}

/** Leaves text as it is, for runtimes without AES. */
const IDENTITY_CIPHER: Cipher = { encrypt: async (text) => text, decrypt: async (text) => text };

/** The fake device of one phone that is connected to `backend`. */
export function createHeadlessServices(
  backend: Backend,
  cipher = IDENTITY_CIPHER,
  plainStorage = new FakeKeyValueStorage(),
): FakeHeadlessServices {
  const network = new FakeNetwork();
  const errors: unknown[] = [];
  const requests: FakeHeadlessServices['requests'] = {
    intercept: (_name, sendRequest) => sendRequest(),
  };
  const interceptedBackend = interceptRequests(backend, (name, sendRequest) =>
    requests.intercept(name, sendRequest),
  );
  return {
    plainStorage,
    network,
    requests,
    backend: failRequestsWhileOffline(interceptedBackend, network),
    encryptedStorage: new EncryptedStorage(plainStorage, cipher),
    clock: new FakeClock(),
    lifecycle: new FakeLifecycle(),
    crashReporter: { errors, reportError: (error) => void errors.push(error) },
  };
}
