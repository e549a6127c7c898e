import { getRowPath } from '@midpath/core';
import {
  doc,
  serverTimestamp,
  Timestamp,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';
import type { SeedRow } from '../sampleData/seedRow';

const BATCH_SIZE = 500;

/** Writes `rows` as the server would. With `isHistory`, each counts as synced at its `updatedAt`, not now. */
export async function seedRows(
  adminFirestore: Firestore,
  rows: readonly SeedRow[],
  { isHistory = false } = {},
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = writeBatch(adminFirestore);
    for (const { collection, row } of rows.slice(startIndex, startIndex + BATCH_SIZE)) {
      const syncedAt = isHistory ? Timestamp.fromMillis(row.updatedAt) : serverTimestamp();
      batch.set(doc(adminFirestore, getRowPath(row.userId, collection, row.id)), {
        ...row,
        syncedAt,
      });
    }
    await batch.commit();
  }
}
