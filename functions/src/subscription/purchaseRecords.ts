import { isDeepStrictEqual } from 'node:util';
import {
  DAY_MS,
  deriveEntitlement,
  HOUR_MS,
  SINGLETON_ROW_ID,
  type Entitlement,
  type PurchaseReceipt,
} from '@midpath/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getDeletionMarkers } from '../shared/deletionMarkers';
import { addSyncedAt, buildRowDocument, getRowReference, readRow } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';

/** From this long before `expiresAt`, every run of the job looks for the renewal. */
const RENEWAL_LEAD_MS = HOUR_MS;
/** Longer than either store's billing retry (60 days) and Google Play's pause (3 months). */
const RECOVERY_WINDOW_MS = 120 * DAY_MS;

/** The server-only document at `users/{uid}/purchases/{id}`. */
export interface PurchaseRecord extends Omit<Entitlement, 'store'>, PurchaseReceipt {
  id: string;
  uid: string;
  /** When the request that returned this state was sent to the store. */
  checkedAt: number;
  /** Null once the purchase can no longer become active by itself. */
  nextCheckAt: number | null;
}

export function getPurchaseCollection(database: Firestore, uid: string): CollectionReference {
  return database.collection(`users/${uid}/purchases`);
}

/** The daily check finds refunds, cancellations and recovered payments. */
export function computeNextCheckAt(
  { active, expiresAt }: Pick<Entitlement, 'active' | 'expiresAt'>,
  now: number,
): number | null {
  if (active) return Math.max(now, Math.min(now + DAY_MS, expiresAt - RENEWAL_LEAD_MS));
  return now < expiresAt + RECOVERY_WINDOW_MS ? now + DAY_MS : null;
}

export async function readEntitlement(
  { database, getNow }: ServerContext,
  uid: string,
): Promise<Entitlement> {
  const row = await readRow(database, uid, 'entitlements', SINGLETON_ROW_ID);
  return deriveEntitlement(row ? [row] : [], getNow());
}

/** Writes `record`, and the entitlement that follows from all of its account's purchases. */
export function savePurchaseRecord(
  { database, getNow }: ServerContext,
  record: PurchaseRecord,
): Promise<void> {
  const { uid } = record;
  const collection = getPurchaseCollection(database, uid);
  const entitlementReference = getRowReference(database, uid, 'entitlements', SINGLETON_ROW_ID);

  return database.runTransaction(async (transaction) => {
    const [deletionMarker, storedEntitlement, purchases] = await Promise.all([
      transaction.get(getDeletionMarkers(database).doc(uid)),
      transaction.get(entitlementReference),
      transaction.get(collection),
    ]);
    if (deletionMarker.exists) {
      transaction.delete(collection.doc(record.id));
      return;
    }
    const storedRecords = purchases.docs.map((document) => document.data() as PurchaseRecord);
    const isStale = storedRecords.some(
      ({ id, checkedAt }) => id === record.id && checkedAt > record.checkedAt,
    );
    if (isStale) return;
    transaction.set(collection.doc(record.id), record);

    const now = getNow();
    const otherRecords = storedRecords.filter(({ id }) => id !== record.id);
    const entitlement = deriveEntitlement([record, ...otherRecords], now);
    const storedRow = storedEntitlement.data();
    if (!storedRow) {
      transaction.create(
        entitlementReference,
        buildRowDocument<'entitlements'>({ uid, id: SINGLETON_ROW_ID, now }, entitlement),
      );
    } else if (!isDeepStrictEqual(storedRow, { ...storedRow, ...entitlement })) {
      transaction.update(entitlementReference, addSyncedAt({ ...entitlement, updatedAt: now }));
    }
  });
}
