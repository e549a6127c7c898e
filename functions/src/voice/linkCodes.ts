import {
  normalizeVoiceLinkCode,
  VOICE_LINK_CODE_ALPHABET,
  VOICE_LINK_CODE_LENGTH,
  VOICE_LINK_CODE_LIFETIME_MS,
  type CallableResponse,
} from '@midpath/core';
import { Timestamp } from 'firebase-admin/firestore';
import { isAccountDeleted } from '../shared/callables';
import { computeSha256 } from '../shared/computeSha256';
import { generateCode } from '../shared/generateCode';
import type { ServerContext } from '../shared/ServerContext';
import { issueLinkToken } from './linkTokens';

/** Returns a new code, which replaces the account's previous one. */
export async function createLinkCode(
  { database, getNow }: ServerContext,
  uid: string,
): Promise<CallableResponse<'createVoiceLinkCode'>> {
  const code = generateCode(VOICE_LINK_CODE_ALPHABET, VOICE_LINK_CODE_LENGTH);
  const expiresAt = getNow() + VOICE_LINK_CODE_LIFETIME_MS;
  const codes = database.collection('voiceLinkCodes');

  await database.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(codes.where('uid', '==', uid));
    docs.forEach(({ ref }) => transaction.delete(ref));
    transaction.create(codes.doc(computeSha256(code)), {
      uid,
      expiresAt,
      deleteAfter: Timestamp.fromMillis(expiresAt),
    });
  });
  return { code, expiresAt };
}

/** Exchanges a code for Alexa's link token, once. Returns null for an unknown, used or expired code. */
export function redeemLinkCode(context: ServerContext, typedCode: string): Promise<string | null> {
  const { database, getNow } = context;
  const reference = database.doc(
    `voiceLinkCodes/${computeSha256(normalizeVoiceLinkCode(typedCode))}`,
  );

  return database.runTransaction(async (transaction) => {
    const code = await transaction.get(reference);
    if (!code.exists || code.get('expiresAt') <= getNow()) return null;
    if (await isAccountDeleted(database, code.get('uid'))) return null;
    const token = await issueLinkToken(context, transaction, code.get('uid'), 'alexa');
    transaction.delete(reference);
    return token;
  });
}
