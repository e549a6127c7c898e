import { randomUUID } from 'node:crypto';
import { buildNewUserFields } from '@midpath/core';
import { buildRowDocument, getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';

/**
 * Returns the uid that `emailHash` maps to. The address itself is never stored, and Firebase Auth
 * creates its user, without an email, at the first `signInWithCustomToken`.
 */
export function findOrCreateAccount(
  { database, getNow }: ServerContext,
  emailHash: string,
): Promise<string> {
  const identityReference = database.doc(`signInIdentities/${emailHash}`);

  return database.runTransaction(async (transaction) => {
    const identity = await transaction.get(identityReference);
    if (identity.exists) return identity.get('uid') as string;

    const uid = randomUUID();
    transaction.create(identityReference, { uid });
    transaction.create(
      getRowReference(database, uid, 'users', uid),
      buildRowDocument<'users'>({ uid, id: uid, now: getNow() }, buildNewUserFields(uid)),
    );
    return uid;
  });
}
