export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  /** Rejects with `DecryptionError` if the key is available but does not open `ciphertext`. */
  decrypt(ciphertext: string): Promise<string>;
}

/** A stored value is damaged, or its key is lost. Reading it again cannot succeed. */
export class DecryptionError extends Error {
  override name = 'DecryptionError';
}
