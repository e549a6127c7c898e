import { HOUR_MS } from '@midpath/core';
import { getDeletionMarkers } from '../shared/deletionMarkers';
import { runConcurrently, throwJobErrors } from '../shared/jobs';
import { getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { deleteProviderRecords } from '../sharing/deleteProviderRecords';
import { deleteOwnedDocuments } from './deleteOwnedDocuments';

/** A custom token is valid for an hour and recreates its Auth user, so erasure repeats until all have expired. */
const FINAL_PASS_DELAY_MS = 2 * HOUR_MS;

async function eraseAccount(context: ServerContext, uid: string): Promise<void> {
  const { database, auth } = context;
  await deleteProviderRecords(context, uid);
  await database.recursiveDelete(getRowReference(database, uid, 'users', uid));
  await deleteOwnedDocuments(database, uid);
  await auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/** More than one, so that a very large account delays no other. */
const WORKER_COUNT = 4;

/** Erases every account whose deletion is not complete. An interrupted or failed run resumes at the next. */
export async function eraseDeletedAccounts(context: ServerContext): Promise<void> {
  const markers = await getDeletionMarkers(context.database).where('completedAt', '==', null).get();
  const errors = await runConcurrently(markers.docs, WORKER_COUNT, async (marker) => {
    const isFinalPass = context.getNow() >= marker.get('requestedAt') + FINAL_PASS_DELAY_MS;
    await eraseAccount(context, marker.id);
    if (isFinalPass) await marker.ref.update({ completedAt: context.getNow() });
  });
  throwJobErrors('eraseDeletedAccounts', errors);
}
