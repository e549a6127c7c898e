import {
  applyShareSetting,
  canHoldCopies,
  SHARE_SCOPES,
  type CallableRequest,
} from '@midpath/core';
import type { ServerContext } from '../shared/ServerContext';
import { deleteSatisfiedAssignments } from './assignments';
import { createSharingError } from './errors';
import { readGrant, requireEntitlement, updateGrant } from './grants';
import { deleteSendProgress } from './sendProgress';
import { deleteCopies } from './sentCopies';
import { runWriteTransaction } from './SharingContext';

/** Changes one setting, so a phone with a stale grant cannot undo another phone's change. */
export async function changeShareSetting(
  server: ServerContext,
  userId: string,
  { providerId, name, isOn }: CallableRequest<'changeShareSetting'>,
): Promise<null> {
  const key = { userId, providerId };
  const withdrawnScopes = await runWriteTransaction(server, async (context) => {
    const grant = await readGrant(context, key);
    if (!grant || grant.status === 'revoked') throw createSharingError('grantChanged');
    if (isOn) await requireEntitlement(context, userId);

    const settings = applyShareSetting(grant, name, isOn);
    const scopes = SHARE_SCOPES.filter(
      (scope) => canHoldCopies(grant, scope) && !canHoldCopies({ ...grant, ...settings }, scope),
    );
    const sentAt = { ...grant.sentAt };
    for (const scope of scopes) delete sentAt[scope];
    deleteSendProgress(context, key, scopes);
    updateGrant(context, key, { ...settings, sentAt });
    return scopes;
  });
  await deleteCopies(server.database, key, withdrawnScopes);
  if (isOn) await deleteSatisfiedAssignments(server, userId);
  return null;
}
