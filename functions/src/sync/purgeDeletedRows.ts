import {
  buildTombstone,
  DELETED_ROW_RETENTION_MS,
  EDITABLE_COLLECTIONS,
  TOMBSTONE_DELETED_AT,
  type ServerRow,
} from '@midpath/core';
import { addSyncedAt } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';

const PAGE_SIZE = 100;

/** The rules never let a user row be soft-deleted. */
export const PURGED_COLLECTIONS = EDITABLE_COLLECTIONS.filter(
  (collection) => collection !== 'users',
);

/** Replaces each row that was deleted more than 30 days ago with a tombstone, which phones pull. */
export async function purgeDeletedRows({ database, getNow }: ServerContext): Promise<void> {
  for (const collection of PURGED_COLLECTIONS) {
    const expiredRows = database
      .collectionGroup(collection)
      .where('deletedAt', '>', TOMBSTONE_DELETED_AT)
      .where('deletedAt', '<', getNow() - DELETED_ROW_RETENTION_MS)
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
}
