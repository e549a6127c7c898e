import { isDeepStrictEqual } from 'node:util';
import {
  DAY_MS,
  deriveEntitlement,
  HOUR_MS,
  MINUTE_MS,
  SINGLETON_ROW_ID,
  type Entitlement,
  type PurchaseReceipt,
} from '@midpath/core';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getDeletionMarkers } from '../shared/deletionMarkers';
import { addSyncedAt, buildRowDocument, getRowReference, readRow } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';

/** From this long before `expiresAt`, every run of the job looks for the renewal. */
const RENEWAL_LEAD_MS = HOUR_MS;
/** Longer than either store's billing retry (60 days) and Google Play's pause (3 months). */
const RECOVERY_WINDOW_MS = 120 * DAY_MS;
/** How far each run extends an entitlement that is waiting for its store's answer. */
const PROVISIONAL_EXTENSION_MS = HOUR_MS;
/** Longer than the job's interval plus its timeout, so that an extension is written before access ends. */
export const EXTENSION_LEAD_MS = 15 * MINUTE_MS;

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

/** A purchase ends only on an answer that its store gave after `expiresAt`. It may have renewed. */
function extendUncheckedPurchase(record: PurchaseRecord, now: number): PurchaseRecord {
  const leadMs = record.willRenew ? EXTENSION_LEAD_MS : 0;
  const isAwaitingCheck =
    record.active && record.checkedAt < record.expiresAt && record.expiresAt <= now + leadMs;
  return isAwaitingCheck ? { ...record, expiresAt: now + PROVISIONAL_EXTENSION_MS } : record;
}

async function listPurchaseRecords(
  database: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<PurchaseRecord[]> {
  const { docs } = await transaction.get(getPurchaseCollection(database, uid));
  return docs.map((document) => document.data() as PurchaseRecord);
}

/** It reads before it writes, so it must precede the transaction's other writes. */
async function writeEntitlement(
  { database, getNow }: ServerContext,
  transaction: Transaction,
  { uid, records }: { uid: string; records: PurchaseRecord[] },
): Promise<void> {
  const reference = getRowReference(database, uid, 'entitlements', SINGLETON_ROW_ID);
  const storedRow = (await transaction.get(reference)).data();
  const now = getNow();
  const entitlement = deriveEntitlement(
    records.map((record) => extendUncheckedPurchase(record, now)),
    now,
  );
  if (storedRow && !isDeepStrictEqual(storedRow, { ...storedRow, ...entitlement })) {
    transaction.update(reference, addSyncedAt({ ...entitlement, updatedAt: now }));
  } else if (!storedRow && records.length > 0) {
    transaction.create(
      reference,
      buildRowDocument<'entitlements'>({ uid, id: SINGLETON_ROW_ID, now }, entitlement),
    );
  }
}

/** Writes the entitlement that follows from the account's recorded purchases at this time. */
export function updateEntitlement(context: ServerContext, uid: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const records = await listPurchaseRecords(context.database, transaction, uid);
    await writeEntitlement(context, transaction, { uid, records });
  });
}

/** Writes `record`, and the entitlement that follows from all of its account's purchases. */
export function savePurchaseRecord(context: ServerContext, record: PurchaseRecord): Promise<void> {
  const { database } = context;
  const { uid } = record;
  const reference = getPurchaseCollection(database, uid).doc(record.id);

  return database.runTransaction(async (transaction) => {
    const [deletionMarker, storedRecords] = await Promise.all([
      transaction.get(getDeletionMarkers(database).doc(uid)),
      listPurchaseRecords(database, transaction, uid),
    ]);
    if (deletionMarker.exists) {
      transaction.delete(reference);
      return;
    }
    const isStale = storedRecords.some(
      ({ id, checkedAt }) => id === record.id && checkedAt > record.checkedAt,
    );
    if (isStale) return;

    const records = [record, ...storedRecords.filter(({ id }) => id !== record.id)];
    await writeEntitlement(context, transaction, { uid, records });
    transaction.set(reference, record);
  });
}
