import { SINGLETON_ROW_ID } from '@midpath/core';
import { getDeletionMarkers } from '../shared/deletionMarkers';
import { getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { deleteProviderRecords } from '../sharing/deleteProviderRecords';
import { revokeAllGrants } from '../sharing/revokeAllGrants';
import { deleteOwnedDocuments } from './deleteOwnedDocuments';

/** Cuts all access to the account at once, and queues its rows for `eraseDeletedAccounts`. It is idempotent. */
export async function requestAccountDeletion(context: ServerContext, uid: string): Promise<void> {
  const { database, getNow } = context;
  await revokeAllGrants(context, uid);
  // The rules and every callable refuse a uid that has this marker.
  await getDeletionMarkers(database).doc(uid).set({ requestedAt: getNow(), completedAt: null });
  await deleteOwnedDocuments(database, uid);
  await getRowReference(database, uid, 'voiceLinks', SINGLETON_ROW_ID).delete();
  await deleteProviderRecords(context, uid);
}
