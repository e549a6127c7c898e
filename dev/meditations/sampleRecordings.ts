import { MEDITATIONS_COLLECTION, type RecordingDocument } from '@midpath/core';
import { doc, serverTimestamp, writeBatch, type Firestore } from 'firebase/firestore/lite';

export function buildSampleRecording(
  fields: Pick<RecordingDocument, 'id'> & Partial<RecordingDocument>,
): RecordingDocument {
  return {
    title: 'Sample stream',
    theme: 'breath',
    teacher: 'Sample Teacher',
    durationSec: 120,
    audioPath: 'https://audio.invalid/sample.mp3',
    publisher: 'Sample Publisher',
    license: 'CC BY 4.0',
    sourceUrl: 'https://audio.invalid/',
    isRemoved: false,
    ...fields,
  };
}

/** Writes `documents` to the catalogue as the importer would. */
export async function seedRecordings(
  adminFirestore: Firestore,
  documents: readonly RecordingDocument[],
): Promise<void> {
  const batch = writeBatch(adminFirestore);
  for (const document of documents) {
    batch.set(doc(adminFirestore, MEDITATIONS_COLLECTION, document.id), {
      ...document,
      syncedAt: serverTimestamp(),
    });
  }
  await batch.commit();
}
