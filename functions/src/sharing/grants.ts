import {
  getLocalDate,
  isEntitled,
  SINGLETON_ROW_ID,
  type Entitlement,
  type RowFields,
  type ShareGrant,
} from '@midpath/core';
import { addSyncedAt, getRowCollection, getRowReference } from '../shared/rows';
import { createSharingError } from './errors';
import type { TransactionContext } from './SharingContext';

export type GrantKey = Pick<ShareGrant, 'userId' | 'providerId'>;

export async function hasEntitlement(
  { database, transaction, getNow }: TransactionContext,
  uid: string,
): Promise<boolean> {
  const reference = getRowReference(database, uid, 'entitlements', SINGLETON_ROW_ID);
  return isEntitled((await transaction.get(reference)).data() as Entitlement | undefined, getNow());
}

export async function requireEntitlement(context: TransactionContext, uid: string): Promise<void> {
  if (!(await hasEntitlement(context, uid))) throw createSharingError('notEntitled');
}

/** Returns the date of `instant` in the time zone of the user `uid`. */
export async function readLocalDate(
  { database, transaction }: TransactionContext,
  uid: string,
  instant: number,
): Promise<string> {
  const user = await transaction.get(getRowReference(database, uid, 'users', uid));
  return getLocalDate(new Date(instant), user.get('timezone'));
}

/** Returns the grants of `uid` that are pending or active. */
export async function listCurrentGrants(
  { database, transaction }: TransactionContext,
  uid: string,
): Promise<ShareGrant[]> {
  const snapshot = await transaction.get(getRowCollection(database, uid, 'shareGrants'));
  return snapshot.docs
    .map((document) => document.data() as ShareGrant)
    .filter((grant) => grant.status !== 'revoked');
}

export async function readGrant(
  { database, transaction }: TransactionContext,
  { userId, providerId }: GrantKey,
): Promise<ShareGrant | undefined> {
  const reference = getRowReference(database, userId, 'shareGrants', providerId);
  return (await transaction.get(reference)).data() as ShareGrant | undefined;
}

/** The server's counterpart of `hasActiveGrant` in `firestore.rules`. */
export async function requireActiveGrant(
  context: TransactionContext,
  key: GrantKey,
): Promise<ShareGrant> {
  const [grant, isClientEntitled] = await Promise.all([
    readGrant(context, key),
    hasEntitlement(context, key.userId),
  ]);
  if (grant?.status !== 'active') throw createSharingError('notShared');
  if (!isClientEntitled) throw createSharingError('sharingPaused');
  return grant;
}

export function updateGrant(
  { database, transaction, getNow }: TransactionContext,
  { userId, providerId }: GrantKey,
  changes: Partial<RowFields<'shareGrants'>>,
): void {
  transaction.update(
    getRowReference(database, userId, 'shareGrants', providerId),
    addSyncedAt({ ...changes, updatedAt: getNow() }),
  );
}
