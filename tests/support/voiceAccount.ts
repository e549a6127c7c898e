import { randomUUID } from 'node:crypto';
import { buildNewUserFields, getRowPath } from '@midpath/core';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { issueLinkToken } from '../../functions/src/voice/linkTokens';

/** Creates a user that has linked `assistant`. */
export async function createVoiceAccount(context, assistant, timezone = 'UTC') {
  const { database } = context;
  const uid = randomUUID();

  function writeRow(collection, id, fields) {
    const { row } = buildSeedRow({ uid, now: context.getNow() }, collection, id, fields);
    return database.doc(getRowPath(uid, collection, id)).set(row, { merge: true });
  }

  async function listRows(collection) {
    const { docs } = await database.collection(`users/${uid}/${collection}`).get();
    return docs.map((document) => document.data());
  }

  function issueToken(linkedAssistant) {
    return database.runTransaction((transaction) =>
      issueLinkToken(context, transaction, uid, linkedAssistant),
    );
  }

  await writeRow('users', uid, { ...buildNewUserFields(uid), timezone });
  return { uid, token: await issueToken(assistant), writeRow, listRows, issueToken };
}
