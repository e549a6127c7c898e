import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { DecryptionError } from '@/services/storage/Cipher';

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
