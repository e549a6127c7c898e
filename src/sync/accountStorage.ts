import type { DatedCollection } from '@midpath/core';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { INITIAL_PULL_STATE, PULL_STATE_KEY, rewindPullState, type PullState } from './pullState';
import { parseSegmentKey } from './queueSegments';
import { parseShardKey } from './RowStorage';

export interface AccountStorage {
  /** Contains the scopes below, and the clock and pull state. */
  root: EncryptedStorage;
  rows: EncryptedStorage;
  queue: EncryptedStorage;
  local: EncryptedStorage;
  /** The plans of recent imports, which repeat the content of rows. */
  imports: EncryptedStorage;
}

export function getAccountStorage(storage: EncryptedStorage, uid: string): AccountStorage {
  const root = storage.createScope(`accounts/${uid}`);
  return {
    root,
    rows: root.createScope('rows'),
    queue: root.createScope('queue'),
    local: root.createScope('local'),
    imports: root.createScope('import'),
  };
}

/** Lists the partitions that can hold rows of `collection`, from keys alone. A queue key names no collection. */
export async function listStoredPartitions(
  { rows, queue }: AccountStorage,
  collection: DatedCollection,
): Promise<string[]> {
  // An edit reaches the rows before it leaves the queue, so this order misses none.
  const segments = (await queue.listKeys()).map(parseSegmentKey);
  const shards = (await rows.listKeys())
    .filter((key) => key.startsWith(`${collection}/`))
    .map(parseShardKey);
  return [...segments, ...shards].map(({ partition }) => partition);
}

/** Removes what the server can send again. Queued edits and drafts stay. */
export async function removeDownloadedRows({ root, rows, imports }: AccountStorage): Promise<void> {
  // The cursors go first, so that an interrupted removal leads to a full download.
  await root.removeValues([PULL_STATE_KEY]);
  await rows.removeAllValues();
  await imports.removeAllValues();
}

/** `damagedKeys` are relative to `root`. Lost cursors mean a download of everything, with the intact rows usable meanwhile. */
async function rewindDamagedRows(root: EncryptedStorage, damagedKeys: string[]): Promise<void> {
  let state = damagedKeys.includes(PULL_STATE_KEY)
    ? {}
    : ((await root.readValue<PullState>(PULL_STATE_KEY)) ?? INITIAL_PULL_STATE);
  for (const key of damagedKeys.filter((damagedKey) => damagedKey.startsWith('rows/'))) {
    const { collection, partition } = parseShardKey(key.slice('rows/'.length));
    state = rewindPullState(state, collection, partition);
  }
  await root.writeValue(PULL_STATE_KEY, state);
}

/** Removes only the values that can never be read. The server sends their rows again at the next sync. */
export async function removeDamagedValues(storage: EncryptedStorage): Promise<void> {
  const keys = await storage.listUndecryptableKeys();
  // The cursors go back first, so that an interrupted repair leaves no gap in the history.
  for (const scope of new Set(keys.flatMap((key) => /^accounts\/[^/]+/.exec(key)?.[0] ?? []))) {
    const accountKeys = keys.filter((key) => key.startsWith(`${scope}/`));
    await rewindDamagedRows(
      storage.createScope(scope),
      accountKeys.map((key) => key.slice(scope.length + 1)),
    );
  }
  await storage.removeValues(keys.filter((key) => !key.endsWith(`/${PULL_STATE_KEY}`)));
}
