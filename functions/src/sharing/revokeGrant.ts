import {
  SHARE_SCOPES,
  type CallableRequest,
  type GrantEndReason,
  type RowFields,
} from '@midpath/core';
import type { ServerContext } from '../shared/ServerContext';
import { deleteAssignment, listProviderAssignments } from './assignments';
import { readGrant, updateGrant, type GrantKey } from './grants';
import { deleteSendProgress } from './sendProgress';
import { deleteCopies } from './sentCopies';
import { runWriteTransaction } from './SharingContext';

export const REVOKED_GRANT_FIELDS: Partial<RowFields<'shareGrants'>> = {
  status: 'revoked',
  invite: null,
  sentAt: {},
};

/** Ends access, and deletes the provider's assignments and sent copies. Idempotent. */
export async function endGrant(
  server: ServerContext,
  key: GrantKey,
  endReason?: GrantEndReason,
): Promise<void> {
  await runWriteTransaction(server, async (context) => {
    const grant = await readGrant(context, key);
    if (!grant || grant.status === 'revoked') return;
    // Completed assignments go too, or deleting a response would open one again.
    for (const assignment of await listProviderAssignments(context, key))
      deleteAssignment(context, assignment);
    deleteSendProgress(context, key, SHARE_SCOPES);
    updateGrant(context, key, {
      ...REVOKED_GRANT_FIELDS,
      endReason: endReason ?? (grant.status === 'pending' ? 'inviteCancelled' : 'stopped'),
    });
  });
  await deleteCopies(server.database, key, SHARE_SCOPES);
}

export async function revokeGrant(
  server: ServerContext,
  userId: string,
  { providerId }: CallableRequest<'revokeGrant'>,
): Promise<null> {
  await endGrant(server, { userId, providerId });
  return null;
}
