import { randomUUID } from 'node:crypto';
import { buildNewUserFields } from '@midpath/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import { buildRowDocument, getRowReference } from '../shared/rows';
import { computeHmac, type SignInContext } from './SignInContext';

/** The address itself is never stored. */
function getIdentityReference(context: SignInContext, email: string): DocumentReference {
  return context.database.doc(`signInIdentities/${computeHmac(context, 'email', email)}`);
}

export async function findAccountUid(
  context: SignInContext,
  email: string,
): Promise<string | null> {
  return (await getIdentityReference(context, email).get()).get('uid') ?? null;
}

/** Returns the uid of `email`. Firebase Auth creates its user, without an email, at the first sign-in. */
export function findOrCreateAccount(context: SignInContext, email: string): Promise<string> {
  const { database, getNow } = context;
  const identityReference = getIdentityReference(context, email);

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
