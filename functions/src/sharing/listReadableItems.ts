import {
  ENTRY_COLLECTIONS,
  type SharedItem,
  type SharedItemCursor,
  type ShareGrant,
  type ShareScope,
} from '@midpath/core';
import { FieldPath } from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';
import { createSharingError } from './errors';
import { convertToSharedRow } from './liveRows';
import { convertCopyToItem, getCopyCollection } from './sentCopies';
import { loadLiveItems } from './sharedItems';
import type { TransactionContext } from './SharingContext';

/**
 * Returns what an active grant exposes in `scope`, newest first: the client's rows if it is live,
 * and the sent copies otherwise.
 */
export async function listReadableItems<Scope extends ShareScope>(
  context: TransactionContext,
  grant: ShareGrant,
  scope: Scope,
  { limit, cursor }: { limit: number; cursor?: SharedItemCursor | null },
): Promise<SharedItem<Scope>[]> {
  if (!grant.scopes[scope]) throw createSharingError('notShared');
  if (!grant.live && grant.sentAt[scope] === undefined) return [];

  const { database, transaction } = context;
  const entries = getRowCollection(database, grant.userId, ENTRY_COLLECTIONS[scope]);
  const source = grant.live
    ? entries.where('deletedAt', '==', null)
    : getCopyCollection(database, grant, scope);
  const query = source
    .where('date', '>=', grant.startDate)
    .orderBy('date', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(limit);
  const { docs } = await transaction.get(cursor ? query.startAfter(cursor.date, cursor.id) : query);
  if (!grant.live) return docs.map((copy) => convertCopyToItem(scope, copy.data()));

  const liveEntries = docs.map((entry) =>
    convertToSharedRow(ENTRY_COLLECTIONS[scope], entry.data()),
  );
  return loadLiveItems(context, grant.userId, scope, liveEntries);
}
