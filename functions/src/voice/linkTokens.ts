import { randomBytes } from 'node:crypto';
import { SINGLETON_ROW_ID, VOICE_ASSISTANTS, type VoiceAssistant } from '@midpath/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { computeSha256 } from '../shared/computeSha256';
import { addSyncedAt, buildRowDocument, getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';

const TOKEN_BYTE_COUNT = 24;

/** Returns a new link token, which replaces the assistant's previous one. Only its hash is stored. */
export async function issueLinkToken(
  { database, getNow }: ServerContext,
  transaction: Transaction,
  uid: string,
  assistant: VoiceAssistant,
): Promise<string> {
  const { docs } = await transaction.get(
    database.collection('voiceTokens').where('uid', '==', uid),
  );
  docs
    .filter((document) => document.get('assistant') === assistant)
    .forEach(({ ref }) => transaction.delete(ref));

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  transaction.create(database.doc(`voiceTokens/${computeSha256(token)}`), { uid, assistant });

  const now = getNow();
  const linkedAssistants = [assistant, ...docs.map((document) => document.get('assistant'))];
  transaction.set(
    getRowReference(database, uid, 'voiceLinks', SINGLETON_ROW_ID),
    buildRowDocument<'voiceLinks'>(
      { uid, id: SINGLETON_ROW_ID, now },
      {
        status: 'linked',
        linkedAt: now,
        assistants: VOICE_ASSISTANTS.filter((name) => linkedAssistants.includes(name)),
      },
    ),
  );
  return token;
}

/** Returns the account that `token` can check in to, or null if the token is unknown or revoked. */
export async function findLinkedUid(
  { database }: ServerContext,
  token: string | undefined,
): Promise<string | null> {
  if (!token) return null;
  return (await database.doc(`voiceTokens/${computeSha256(token)}`).get()).get('uid') ?? null;
}

/** Revokes every link token of `uid`, and any link code that could still issue one. */
export function revokeLinkTokens({ database, getNow }: ServerContext, uid: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [tokens, codes, link] = await Promise.all([
      transaction.get(database.collection('voiceTokens').where('uid', '==', uid)),
      transaction.get(database.collection('voiceLinkCodes').where('uid', '==', uid)),
      transaction.get(getRowReference(database, uid, 'voiceLinks', SINGLETON_ROW_ID)),
    ]);
    [...tokens.docs, ...codes.docs].forEach(({ ref }) => transaction.delete(ref));
    if (!link.exists) return;
    transaction.update(
      link.ref,
      addSyncedAt({ status: 'unlinked', assistants: FieldValue.delete(), updatedAt: getNow() }),
    );
  });
}
