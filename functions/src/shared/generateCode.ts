import { randomInt } from 'node:crypto';

/** Returns `length` characters drawn from `alphabet` by a cryptographic generator. */
export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
