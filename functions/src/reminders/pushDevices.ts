import type { PushRegistration } from '@midpath/core';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { computeSha256 } from '../shared/computeSha256';
import type { ServerContext } from '../shared/ServerContext';

export const MAX_PUSH_DEVICE_COUNT = 10;

/** A server-only document. `horizonAt` advances as the server sends. */
export interface PushDevice extends PushRegistration {
  uid: string;
  registeredAt: number;
  /** When the scheduled function next reads this device. */
  nextDueAt: number;
}

export function getPushDevices(database: Firestore): CollectionReference {
  return database.collection('pushDevices');
}

/** The id derives from the token alone, so a token belongs to at most one account. */
function getDeviceReference(database: Firestore, token: string): DocumentReference {
  return getPushDevices(database).doc(computeSha256(token));
}

/** Stores `registration`, and drops the account's oldest devices beyond `MAX_PUSH_DEVICE_COUNT`. */
export function registerPushDevice(
  { database, getNow }: ServerContext,
  uid: string,
  registration: PushRegistration,
): Promise<void> {
  const reference = getDeviceReference(database, registration.token);
  return database.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getPushDevices(database).where('uid', '==', uid));
    docs
      .filter(({ id }) => id !== reference.id)
      .sort((left, right) => right.get('registeredAt') - left.get('registeredAt'))
      .slice(MAX_PUSH_DEVICE_COUNT - 1)
      .forEach(({ ref }) => transaction.delete(ref));

    // The phone's edits may still be queued, so its rows are first read at the horizon.
    const nextDueAt = registration.horizonAt;
    const device: PushDevice = { ...registration, uid, registeredAt: getNow(), nextDueAt };
    transaction.set(reference, device);
  });
}

export async function unregisterPushDevice(database: Firestore, token: string): Promise<void> {
  await getDeviceReference(database, token).delete();
}
