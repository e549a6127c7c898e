import type { ServerContext } from '../shared/ServerContext';
import { listCurrentGrants, updateGrant } from './grants';
import { REVOKED_GRANT_FIELDS } from './revokeGrant';
import { runWriteTransaction } from './SharingContext';

/** Ends every provider's access in one commit. Account deletion then removes the copies with `users/{uid}`. */
export function revokeAllGrants(server: ServerContext, uid: string): Promise<void> {
  return runWriteTransaction(server, async (context) => {
    for (const grant of await listCurrentGrants(context, uid))
      updateGrant(context, grant, REVOKED_GRANT_FIELDS);
  });
}
