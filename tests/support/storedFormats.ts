import { createEmulatorToken } from '@dev/backend/createEmulatorToken';

/**
 * Puts a frozen sample of a storage format on a phone, under `uid`, and signs that account in. A sample
 * has the decrypted values of a released build. Never edit one: a new format gets a new file.
 */
export async function installStoredValues(
  { encryptedStorage, plainStorage, backend },
  { version, values, uid = 'user' },
) {
  const json = JSON.stringify(values)
    .replaceAll('"user"', `"${uid}"`)
    .replaceAll('/user/', `/${uid}/`);
  for (const [key, value] of Object.entries(JSON.parse(json))) {
    await encryptedStorage.writeValue(key.replace('midpath/', ''), value);
    plainStorage.values.set(key, plainStorage.values.get(key).replace(/^\d+/, version));
  }
  await backend.auth.signInWithToken(createEmulatorToken(uid));
}
