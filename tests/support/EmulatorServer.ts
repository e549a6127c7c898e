import { getCollectionPath } from '@midpath/core';
import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import { createAdminFirestore, createEmulatorBackend } from '@dev/backend/createEmulatorBackend';
import { seedRows } from '@dev/backend/seedRows';
import { getLocalAddress } from '@dev/ports';

/** Two phones' clock offsets are each accurate only to a response's latency. */
export const EDIT_GAP_MS = 2000;

/** The emulators, behind the same three methods as `FakeServer`. */
export class EmulatorServer {
  address = getLocalAddress();
  adminFirestore = createAdminFirestore(this.address);

  createBackend() {
    return createEmulatorBackend(this.address);
  }

  seedRows(rows, options) {
    return seedRows(this.adminFirestore, rows, options);
  }

  async listRows(uid, collectionName) {
    const reference = collection(this.adminFirestore, getCollectionPath(uid, collectionName));
    const snapshot = await getDocs(query(reference, where('userId', '==', uid)));
    return snapshot.docs.map((document) => document.data());
  }
}
