import { randomUUID } from 'node:crypto';
import type { Provider, ShareGrant } from '@midpath/core';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentData,
  type FirestoreError,
} from 'firebase/firestore';
import { PROJECT_ID, type BackendAddress } from '../ports';

interface ListenerOptions {
  provider: Provider;
  grant: ShareGrant;
  collectionName: string;
  onRows: (rows: DocumentData[]) => void;
  onError: (error: FirestoreError) => void;
}

/** Opens the portal's listener, which needs the full Firestore SDK. Returns a function that closes it. */
export function listenToLiveRows(
  { host, ports }: BackendAddress,
  { provider, grant, collectionName, onRows, onError }: ListenerOptions,
): () => Promise<void> {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore, {
    mockUserToken: { sub: String(provider.portalAccountId), providerId: provider.id },
  });
  const liveRowQuery = query(
    collection(firestore, 'users', grant.userId, collectionName),
    where('deletedAt', '==', null),
    where('date', '>=', grant.startDate),
    orderBy('date', 'desc'),
  );
  const unsubscribe = onSnapshot(
    liveRowQuery,
    ({ docs }) => onRows(docs.map((row) => row.data())),
    onError,
  );
  return () => {
    unsubscribe();
    return deleteApp(app);
  };
}
