import { string } from 'yup';

/** Crockford's base 32, which has no I, L, O or U. Ten characters hold 50 bits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 10;
export const INVITE_LIFETIME_DAY_COUNT = 14;

/** Drops case and separators, and reads O as 0 and I or L as 1. */
function normalizeInviteCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns `ABCDE-12345`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export const inviteCodeField = string()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeInviteCode(value) : value))
  .required()
  .length(INVITE_CODE_LENGTH);
