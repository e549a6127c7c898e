import {
  applyFieldDefaults,
  canHoldCopies,
  ENTRY_COLLECTIONS,
  isCardReplaced,
  SHARE_SCOPES,
  type EntryCollection,
  type SharedItem,
  type ShareGrant,
  type ShareScope,
} from '@midpath/core';
import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';
import { getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { listCurrentGrants, type GrantKey } from './grants';
import { runWriteTransaction } from './SharingContext';

/** Each document is a `SharedItem`, under the id of its entry. */
export function getCopyCollection(
  database: Firestore,
  { userId, providerId }: GrantKey,
  scope: ShareScope,
): CollectionReference {
  return database.collection(`users/${userId}/sentCopies/${providerId}/${scope}`);
}

/** A copy that an earlier release sent lacks the optional fields. */
export function convertCopyToItem<Scope extends ShareScope>(
  scope: Scope,
  copy: DocumentData,
): SharedItem<Scope> {
  const entry = applyFieldDefaults(ENTRY_COLLECTIONS[scope], copy.entry);
  if (ENTRY_COLLECTIONS[scope] !== 'diaryEntries') return { ...copy, entry } as SharedItem<Scope>;
  return {
    ...copy,
    entry,
    targets: copy.targets.map((row: object) => applyFieldDefaults('entryTargets', row)),
    activities: copy.activities.map((row: object) => applyFieldDefaults('entryActivities', row)),
  } as SharedItem<Scope>;
}

export async function deleteCopies(
  database: Firestore,
  key: GrantKey,
  scopes: readonly ShareScope[],
): Promise<void> {
  await Promise.all(
    scopes.map((scope) => database.recursiveDelete(getCopyCollection(database, key, scope))),
  );
}

/** True if `entry` is deleted, was moved before the start date, or is a new card in place of the copied one. */
export function isWithdrawn(entry: DocumentData, copy: DocumentData, grant: ShareGrant): boolean {
  return (
    entry.deletedAt !== null || entry.date < grant.startDate || isCardReplaced(copy.entry, entry)
  );
}

/** Deletes the copies of a withdrawn entry. It reads the current entry, so triggers may run twice or out of order. */
export function deleteWithdrawnCopies(
  server: ServerContext,
  uid: string,
  collection: EntryCollection,
  id: string,
): Promise<void> {
  const scopes = SHARE_SCOPES.filter((scope) => ENTRY_COLLECTIONS[scope] === collection);
  return runWriteTransaction(server, async (context) => {
    const { database, transaction } = context;
    const entry = (await transaction.get(getRowReference(database, uid, collection, id))).data();
    if (!entry) return;

    const withdrawnReferences = [];
    for (const grant of await listCurrentGrants(context, uid)) {
      for (const scope of scopes.filter((name) => canHoldCopies(grant, name))) {
        const reference = getCopyCollection(database, grant, scope).doc(id);
        const copy = (await transaction.get(reference)).data();
        if (copy && isWithdrawn(entry, copy, grant)) withdrawnReferences.push(reference);
      }
    }
    withdrawnReferences.forEach((reference) => transaction.delete(reference));
  });
}
