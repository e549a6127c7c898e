import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { PULL_STATE_KEY } from './RowPuller';

export interface AccountStorage {
  /** Contains the three scopes below, and the clock and pull state. */
  root: EncryptedStorage;
  rows: EncryptedStorage;
  queue: EncryptedStorage;
  local: EncryptedStorage;
}

export function getAccountStorage(storage: EncryptedStorage, uid: string): AccountStorage {
  const root = storage.createScope(`accounts/${uid}`);
  return {
    root,
    rows: root.createScope('rows'),
    queue: root.createScope('queue'),
    local: root.createScope('local'),
  };
}

/** Removes what the server can send again. Queued edits and drafts stay. */
export async function removeDownloadedRows({ root, rows }: AccountStorage): Promise<void> {
  // The cursors go first, so that an interrupted removal leads to a full download.
  await root.removeValues([PULL_STATE_KEY]);
  await rows.removeAllValues();
}
