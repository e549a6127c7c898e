export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  /** Rejects with `DecryptionError` if the key is available but does not open `ciphertext`. */
  decrypt(ciphertext: string): Promise<string>;
}

export class DecryptionError extends Error {
  override name = 'DecryptionError';
}
