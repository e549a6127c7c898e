import { SHARE_SCOPES, type CallableRequest, type RowFields } from '@midpath/core';
import { addSyncedAt, getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { readOpenAssignments } from './assignments';
import { readGrant, updateGrant } from './grants';
import { deleteCopies } from './sentCopies';
import { runWriteTransaction } from './SharingContext';

export const REVOKED_GRANT_FIELDS: Partial<RowFields<'shareGrants'>> = {
  status: 'revoked',
  invite: null,
  sentAt: {},
};

/** Ends access, withdraws the provider's open assignments and deletes the sent copies. Idempotent. */
export async function revokeGrant(
  server: ServerContext,
  userId: string,
  { providerId }: CallableRequest<'revokeGrant'>,
): Promise<null> {
  const key = { userId, providerId };
  await runWriteTransaction(server, async (context) => {
    if (!(await readGrant(context, key))) return;
    const now = context.getNow();
    for (const { id } of await readOpenAssignments(context, key)) {
      const reference = getRowReference(context.database, userId, 'assessmentAssignments', id);
      context.transaction.update(reference, addSyncedAt({ updatedAt: now, deletedAt: now }));
    }
    updateGrant(context, key, REVOKED_GRANT_FIELDS);
  });
  await deleteCopies(server.database, key, SHARE_SCOPES);
  return null;
}
