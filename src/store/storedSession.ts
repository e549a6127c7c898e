import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import type { SessionState } from './sessionSlice';

const STORAGE_KEY = 'session';

/** The app lock is stored here, because a reset of the preferences must not unlock the app. */
export type StoredSession = Pick<SessionState, 'uid' | 'lastUid' | 'lockDelaysMsByUid'>;

/** Release 1.0 stores one lock setting for the phone. */
type LegacySession = Pick<SessionState, 'uid' | 'lastUid'> & { isLockEnabled: boolean };

function migrateSession({ uid, lastUid, isLockEnabled }: LegacySession): StoredSession {
  const ownerUid = uid ?? lastUid;
  const lockDelaysMsByUid = isLockEnabled && ownerUid !== null ? { [ownerUid]: 0 } : {};
  return { uid, lastUid: ownerUid, lockDelaysMsByUid };
}

export async function readSession(storage: EncryptedStorage): Promise<StoredSession> {
  const session = await storage.readValue<StoredSession | LegacySession>(STORAGE_KEY);
  if (!session) return { uid: null, lastUid: null, lockDelaysMsByUid: {} };
  return 'isLockEnabled' in session ? migrateSession(session) : session;
}

export function writeSession(
  storage: EncryptedStorage,
  { uid, lastUid, lockDelaysMsByUid }: StoredSession,
): Promise<void> {
  return storage.writeValue(STORAGE_KEY, { uid, lastUid, lockDelaysMsByUid });
}
