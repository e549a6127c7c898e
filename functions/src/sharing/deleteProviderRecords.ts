import type { ShareGrant } from '@midpath/core';
import type { ServerContext } from '../shared/ServerContext';
import { endGrant } from './revokeGrant';

/**
 * Ends every grant to the provider that the account `uid` holds, and deletes the provider's record.
 * Otherwise a later account with the same NPI would gain those clients.
 */
export async function deleteProviderRecords(server: ServerContext, uid: string): Promise<void> {
  const { database } = server;
  const providers = await database
    .collection('providers')
    .where('portalAccountId', '==', uid)
    .get();
  for (const provider of providers.docs) {
    const grants = await database
      .collectionGroup('shareGrants')
      .where('providerId', '==', provider.id)
      .where('status', 'in', ['active', 'pending'])
      .get();
    for (const grant of grants.docs)
      await endGrant(server, grant.data() as ShareGrant, 'providerDeleted');
    // The record goes last, because an interrupted run finds the remaining grants through it.
    await provider.ref.delete();
  }
}
