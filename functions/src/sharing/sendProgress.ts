import { randomUUID } from 'node:crypto';
import { canHoldCopies, type ShareGrant, type ShareScope } from '@midpath/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { createSharingError } from './errors';
import { readGrant, updateGrant, type GrantKey } from './grants';
import type { TransactionContext } from './SharingContext';

/** The copies dated up to `lastDate` hold every change made before `copiedAt`. */
export interface SendCheckpoint {
  copiedAt: number;
  lastDate: string;
}

/** One request's run over one scope. */
export interface ScopeSend {
  id: string;
  /** The grant as it was at `startedAt`. */
  grant: ShareGrant;
  scope: ShareScope;
  startedAt: number;
  /** Where an interrupted send stopped. */
  checkpoint: SendCheckpoint | null;
}

/** The document exists from the start of a send until it finishes. No provider can read it. */
function getProgressReference(
  database: Firestore,
  { userId, providerId }: GrantKey,
  scope: ShareScope,
): DocumentReference {
  return database.doc(`users/${userId}/sentCopies/${providerId}/progress/${scope}`);
}

/** Replaces any other send of `scope`, and takes over its checkpoint. */
export async function startSend(
  context: TransactionContext,
  key: GrantKey,
  scope: ShareScope,
): Promise<ScopeSend> {
  const reference = getProgressReference(context.database, key, scope);
  const grant = await readGrant(context, key);
  if (!grant || !canHoldCopies(grant, scope)) throw createSharingError('grantChanged');
  const checkpoint = (await context.transaction.get(reference)).get('checkpoint') ?? null;
  const id = randomUUID();
  context.transaction.set(reference, { sendId: id, checkpoint });
  return { id, grant, scope, startedAt: context.getNow(), checkpoint };
}

/** Throws if a later send has replaced `send`, or the client has withdrawn the scope's copies. */
export async function requireCurrentSend(
  { database, transaction }: TransactionContext,
  send: ScopeSend,
): Promise<void> {
  const progress = await transaction.get(getProgressReference(database, send.grant, send.scope));
  if (progress.get('sendId') !== send.id) throw createSharingError('grantChanged');
}

export async function saveCheckpoint(
  context: TransactionContext,
  send: ScopeSend,
  lastDate: string,
): Promise<void> {
  await requireCurrentSend(context, send);
  context.transaction.update(getProgressReference(context.database, send.grant, send.scope), {
    checkpoint: { copiedAt: send.startedAt, lastDate },
  });
}

/** Sets `sentAt`, which makes the copies of a first send readable. */
export async function finishSend(context: TransactionContext, send: ScopeSend): Promise<void> {
  await requireCurrentSend(context, send);
  const grant = await readGrant(context, send.grant);
  updateGrant(context, send.grant, { sentAt: { ...grant?.sentAt, [send.scope]: send.startedAt } });
  deleteSendProgress(context, send.grant, [send.scope]);
}

/** Stops the sends of `scopes`. Call it in the transaction that withdraws their copies. */
export function deleteSendProgress(
  { database, transaction }: TransactionContext,
  key: GrantKey,
  scopes: readonly ShareScope[],
): void {
  for (const scope of scopes) transaction.delete(getProgressReference(database, key, scope));
}
