import { ENTRY_COLLECTIONS, type SharedItem } from '@midpath/core';
import { getRowCollection } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { requireCurrentSend, type ScopeSend } from './sendProgress';
import { getCopyCollection, isWithdrawn } from './sentCopies';
import { runWriteTransaction } from './SharingContext';
import { splitIntoChunks } from './splitIntoChunks';

// Together these keep a commit, with its index entries, under Firestore's 10 MiB limit.
const MAX_COPIES_PER_COMMIT = 100;
const MAX_BYTES_PER_COMMIT = 1_000_000;

const CONCURRENT_COMMIT_COUNT = 6;

export function splitIntoCommits(copies: readonly SharedItem[]): SharedItem[][] {
  const commits: SharedItem[][] = [];
  let freeByteCount = 0;
  for (const copy of copies) {
    const byteCount = Buffer.byteLength(JSON.stringify(copy));
    if (byteCount > freeByteCount || commits.at(-1)?.length === MAX_COPIES_PER_COMMIT) {
      commits.push([]);
      freeByteCount = MAX_BYTES_PER_COMMIT;
    }
    commits.at(-1)?.push(copy);
    freeByteCount -= byteCount;
  }
  return commits;
}

/** Reads each entry again as it commits, so a deletion during the send cannot leave a copy behind. */
function commitCopies(server: ServerContext, send: ScopeSend, copies: SharedItem[]): Promise<void> {
  const { grant, scope } = send;
  const entries = getRowCollection(server.database, grant.userId, ENTRY_COLLECTIONS[scope]);
  const copyCollection = getCopyCollection(server.database, grant, scope);
  const entryReferences = copies.map(({ entry }) => entries.doc(entry.id));
  return runWriteTransaction(server, async (context) => {
    await requireCurrentSend(context, send);
    const currentEntries = await context.transaction.getAll(...entryReferences);
    copies.forEach((copy, index) => {
      const entry = currentEntries[index]?.data();
      if (entry && !isWithdrawn(entry, copy, grant))
        context.transaction.set(copyCollection.doc(entry.id), copy);
    });
  });
}

/** Rejects, and writes no further copy, once `send` has been stopped or replaced. */
export async function writeCopies(
  server: ServerContext,
  send: ScopeSend,
  copies: readonly SharedItem[],
): Promise<void> {
  for (const commits of splitIntoChunks(splitIntoCommits(copies), CONCURRENT_COMMIT_COUNT))
    await Promise.all(commits.map((commit) => commitCopies(server, send, commit)));
}
