import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAY_COUNT,
} from '@midpath/core';

export function generateInviteCode(now: number): { code: string; expiresAt: number } {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return { code: characters.join(''), expiresAt: now + INVITE_LIFETIME_DAY_COUNT * DAY_MS };
}
