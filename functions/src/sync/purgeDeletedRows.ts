import {
  buildTombstone,
  DELETED_ROW_RETENTION_MS,
  EDITABLE_COLLECTIONS,
  TOMBSTONE_DELETED_AT,
  type ServerRow,
} from '@midpath/core';
import { addSyncedAt } from '../shared/rows';
import { runConcurrently, throwJobErrors } from '../shared/jobs';
import type { ServerContext } from '../shared/ServerContext';

const PAGE_SIZE = 100;
/** The job reads no content, so its memory does not depend on what accounts stored. */
const TOMBSTONE_SOURCE_FIELDS = ['id', 'userId', 'date', 'createdAt', 'updatedAt', 'deletedAt'];

/** The rules never let a user row be soft-deleted. */
export const PURGED_COLLECTIONS = EDITABLE_COLLECTIONS.filter(
  (collection) => collection !== 'users',
);

async function purgeCollection(
  { database, getNow }: ServerContext,
  collection: string,
): Promise<void> {
  const expiredRows = database
    .collectionGroup(collection)
    .where('deletedAt', '>', TOMBSTONE_DELETED_AT)
    .where('deletedAt', '<', getNow() - DELETED_ROW_RETENTION_MS)
    .select(...TOMBSTONE_SOURCE_FIELDS)
    .limit(PAGE_SIZE);

  let purgedCount: number;
  do {
    // The transaction keeps a row that is restored at this moment from being purged.
    purgedCount = await database.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(expiredRows);
      for (const document of docs)
        transaction.set(document.ref, addSyncedAt(buildTombstone(document.data() as ServerRow)));
      return docs.length;
    });
  } while (purgedCount === PAGE_SIZE);
}

/**
 * Replaces each row that was deleted more than 30 days ago with a tombstone, which phones pull.
 * The collections run in parallel, so that a backlog or a failure in one delays no other.
 */
export async function purgeDeletedRows(context: ServerContext): Promise<void> {
  const errors = await runConcurrently(
    PURGED_COLLECTIONS,
    PURGED_COLLECTIONS.length,
    (collection) => purgeCollection(context, collection),
  );
  throwJobErrors('purgeDeletedRows', errors);
}
