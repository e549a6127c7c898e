import type { Provider } from '@midpath/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { requireActiveUser } from '../shared/callables';
import { createSharingError } from './errors';

export function getProviderReference(database: Firestore, providerId: string): DocumentReference {
  return database.collection('providers').doc(providerId);
}

/** A claim stays in an ID token for up to an hour, so the provider's record must name the caller too. */
export async function requireProvider(
  database: Firestore,
  request: Pick<CallableRequest, 'auth'>,
): Promise<Provider> {
  const uid = await requireActiveUser(database, request);
  const providerId: string | undefined = request.auth?.token.providerId;
  if (!providerId) throw createSharingError('notProvider');
  const snapshot = await getProviderReference(database, providerId).get();
  if (snapshot.get('portalAccountId') !== uid) throw createSharingError('notProvider');
  return snapshot.data() as Provider;
}
