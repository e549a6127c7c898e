import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { DecryptionError } from '@/services/storage/Cipher';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { FakeClock, FakeLifecycle, FakeNetwork } from '@dev/fakes/fakeDevice';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { failRequestsWhileOffline, interceptRequests } from '@dev/fakes/interceptRequests';

/** Node's AES-GCM, in the phone's layout: nonce, ciphertext, tag. */
export function createNodeCipher(key = randomBytes(32)) {
  return {
    async encrypt(plaintext) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      return Buffer.concat([
        nonce,
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
    },
    async decrypt(ciphertext) {
      try {
        const bytes = Buffer.from(ciphertext, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12)).setAuthTag(
          bytes.subarray(-16),
        );
        return Buffer.concat([
          decipher.update(bytes.subarray(12, -16)),
          decipher.final(),
        ]).toString();
      } catch (error) {
        throw new DecryptionError('ciphertext failed authentication', { cause: error });
      }
    },
  };
}

/**
 * The services that sync needs, for one phone. Assign `requests.intercept` to delay or fail
 * requests; `crashReporter.errors` holds what the app reported.
 */
export function createSyncServices(server) {
  const plainStorage = new FakeKeyValueStorage();
  const network = new FakeNetwork();
  const errors = [];
  const requests = { intercept: (_name, sendRequest) => sendRequest() };
  const backend = interceptRequests(server.createBackend(), (name, sendRequest) =>
    requests.intercept(name, sendRequest),
  );
  return {
    plainStorage,
    network,
    requests,
    backend: failRequestsWhileOffline(backend, network),
    encryptedStorage: new EncryptedStorage(plainStorage, createNodeCipher()),
    clock: new FakeClock(),
    lifecycle: new FakeLifecycle(),
    crashReporter: { errors, reportError: (error) => void errors.push(error) },
  };
}
