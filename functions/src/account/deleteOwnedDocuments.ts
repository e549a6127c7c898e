import type { Firestore } from 'firebase-admin/firestore';

/**
 * Deletes the account's documents outside `users/{uid}`: its sign-in identity, tokens, invites and
 * purchases. Each of those has a `uid` field, so a new collection needs no change here.
 */
export async function deleteOwnedDocuments(database: Firestore, uid: string): Promise<void> {
  const collections = await database.listCollections();
  const snapshots = await Promise.all(
    collections.map((collection) => collection.where('uid', '==', uid).get()),
  );
  await Promise.all(snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.delete())));
}
