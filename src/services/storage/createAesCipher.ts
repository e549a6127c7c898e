import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { DecryptionError, type Cipher } from './Cipher';
import type { SecretStorage } from './KeyValueStorage';

const SECRET_NAME = 'midpath.storageKey';
/** The 12-byte nonce at the start of a sealed value, in base64 characters. */
const ENCODED_NONCE_LENGTH = 16;

async function provisionStorageKey(secretStorage: SecretStorage): Promise<AESEncryptionKey> {
  const encodedKey = await secretStorage.getItem(SECRET_NAME);
  if (encodedKey !== null) return AESEncryptionKey.import(encodedKey, 'base64');
  const key = await AESEncryptionKey.generate();
  await secretStorage.setItem(SECRET_NAME, await key.encoded('base64'));
  return key;
}

/** AES-256-GCM under one device key, which is created on first use. */
export function createAesCipher(secretStorage: SecretStorage): Cipher {
  let keyPromise: Promise<AESEncryptionKey> | null = null;

  function getKey(): Promise<AESEncryptionKey> {
    keyPromise ??= provisionStorageKey(secretStorage).catch((error: unknown) => {
      keyPromise = null;
      throw error;
    });
    return keyPromise;
  }

  return {
    async encrypt(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), await getKey());
      return sealedData.combined('base64');
    },

    async decrypt(ciphertext) {
      const key = await getKey();
      try {
        // On Android, fromCombined accepts only bytes; fromParts accepts base64 on both platforms.
        const sealedData = AESSealedData.fromParts(
          ciphertext.slice(0, ENCODED_NONCE_LENGTH),
          ciphertext.slice(ENCODED_NONCE_LENGTH),
        );
        return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
      } catch (error) {
        throw new DecryptionError('ciphertext failed AES-GCM authentication', { cause: error });
      }
    },
  };
}
