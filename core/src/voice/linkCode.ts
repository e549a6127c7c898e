import { MINUTE_MS } from '../dates';

/** Leaves out 0, 1, I, L and O, which are easily misread. */
export const VOICE_LINK_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const VOICE_LINK_CODE_LENGTH = 8;
export const VOICE_LINK_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** Removes the case, spacing and punctuation of a typed code. */
export function normalizeVoiceLinkCode(text: string): string {
  return text.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

export function formatVoiceLinkCode(code: string): string {
  const groupLength = VOICE_LINK_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
