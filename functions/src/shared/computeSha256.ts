import { createHash } from 'node:crypto';

/** Returns the digest of `value` in hexadecimal, which is safe as a document id. */
export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
