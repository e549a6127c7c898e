import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { createNodeCipher } from '@tests/support/createNodeCipher';
import { DecryptionError } from '../Cipher';
import { createAesCipher } from '../createAesCipher';

const TEXT = 'Café 🌱 שלום';

it('decrypts after a restart what it encrypted before', async () => {
  const secrets = new FakeKeyValueStorage();
  const ciphertext = await createAesCipher(secrets).encrypt(TEXT);

  expect(await createAesCipher(secrets).decrypt(ciphertext)).toBe(TEXT);
});

it('writes standard AES-256-GCM', async () => {
  const secrets = new FakeKeyValueStorage();
  const ciphertext = await createAesCipher(secrets).encrypt(TEXT);

  const key = Buffer.from(secrets.values.get('midpath.storageKey'), 'base64');
  expect(await createNodeCipher(key).decrypt(ciphertext)).toBe(TEXT);
});

it('rejects a value that another key encrypted', async () => {
  const ciphertext = await createAesCipher(new FakeKeyValueStorage()).encrypt(TEXT);

  await expect(createAesCipher(new FakeKeyValueStorage()).decrypt(ciphertext)).rejects.toThrow(
    DecryptionError,
  );
});

it('keeps its key when the keystore fails to read', async () => {
  const secrets = new FakeKeyValueStorage();
  const ciphertext = await createAesCipher(secrets).encrypt(TEXT);
  const cipher = createAesCipher(secrets);
  secrets.beforeRead = () => Promise.reject(new Error('keystore is unavailable'));
  await expect(cipher.encrypt(TEXT)).rejects.toThrow('keystore is unavailable');

  secrets.beforeRead = undefined;

  expect(await cipher.decrypt(ciphertext)).toBe(TEXT);
});
