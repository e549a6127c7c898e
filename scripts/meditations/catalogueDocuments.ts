import { MEDITATIONS_COLLECTION, type RecordingDocument } from '@midpath/core';
import type { Firestore } from 'firebase-admin/firestore';
import { addSyncedAt } from '../../functions/src/shared/rows';

const BATCH_SIZE = 500;

export async function readCatalogueDocuments(database: Firestore): Promise<RecordingDocument[]> {
  const snapshot = await database.collection(MEDITATIONS_COLLECTION).get();
  return snapshot.docs.map((document) => {
    const { syncedAt, ...fields } = document.data();
    return fields as RecordingDocument;
  });
}

/** Commits one batch at a time, so that `syncedAt` becomes visible in the order in which phones pull. */
export async function writeCatalogueDocuments(
  database: Firestore,
  documents: readonly RecordingDocument[],
): Promise<void> {
  const collection = database.collection(MEDITATIONS_COLLECTION);
  for (let startIndex = 0; startIndex < documents.length; startIndex += BATCH_SIZE) {
    const batch = database.batch();
    for (const document of documents.slice(startIndex, startIndex + BATCH_SIZE))
      batch.set(collection.doc(document.id), addSyncedAt(document));
    await batch.commit();
  }
}
