import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** One document per deleted account, with the uid as its ID. */
export function getDeletionMarkers(database: Firestore): CollectionReference {
  return database.collection('accountDeletions');
}
