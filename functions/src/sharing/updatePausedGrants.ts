import type { ServerContext } from '../shared/ServerContext';
import { hasEntitlement, listCurrentGrants, updateGrant } from './grants';
import { runWriteTransaction } from './SharingContext';

/** Sets `isPaused` from the current entitlement, so triggers may run twice or out of order. */
export function updatePausedGrants(server: ServerContext, uid: string): Promise<void> {
  return runWriteTransaction(server, async (context) => {
    const isPaused = !(await hasEntitlement(context, uid));
    for (const grant of await listCurrentGrants(context, uid)) {
      if (grant.isPaused !== isPaused) updateGrant(context, grant, { isPaused });
    }
  });
}
