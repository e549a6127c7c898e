import { removeCrisisCopy } from '@/features/crisis';
import { removeAllDownloads } from '@/features/meditations';
import type { Services } from '@/services';
import type { SessionManager } from '@/store';

/** Removes what this phone holds of a deleted account, after its session has ended. Never rejects. */
export async function eraseFromPhone(
  services: Services,
  sessionManager: SessionManager,
  uid: string,
): Promise<void> {
  const { reportError } = services.crashReporter;
  await removeCrisisCopy(services).catch(reportError);
  await removeAllDownloads(services).catch(reportError);
  // This goes last, because it also clears `lastUid`, by which an interrupted erasure is found again.
  await sessionManager.eraseAccountData(uid).catch(reportError);
}
