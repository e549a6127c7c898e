import {
  getCollectionPath,
  getRowKey,
  getRowPath,
  mergeOperations,
  type CollectionName,
  type MergedRow,
  type ServerRow,
  type StampedOperation,
} from '@midpath/core';
import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
  type Transaction,
} from 'firebase/firestore/lite';
import { awaitResponse } from './awaitResponse';
import type { Page, RemoteRows } from './Backend';

const PAGE_SIZE = 500;
/** Small enough for 100 kB journal bodies, and for a quick first page on a new phone. */
const SMALL_PAGE_SIZE = 100;

function convertToRow({ syncedAt, ...row }: DocumentData): ServerRow {
  return row as ServerRow;
}

export function createFirestoreRows(firestore: Firestore, uid: string): RemoteRows {
  async function mergeInTransaction(
    transaction: Transaction,
    operations: readonly StampedOperation[],
  ): Promise<MergedRow[]> {
    const writes = operations.flatMap((operation) => operation.writes);
    const paths = new Map(
      writes.map(({ collection, row }) => [
        getRowKey(collection, row.id),
        getRowPath(uid, collection, row.id),
      ]),
    );
    const serverRows = new Map<string, ServerRow>();
    await Promise.all(
      Array.from(paths, async ([key, path]) => {
        const snapshot = await transaction.get(doc(firestore, path));
        if (snapshot.exists()) serverRows.set(key, convertToRow(snapshot.data()));
      }),
    );

    const mergedRows = mergeOperations(operations, serverRows);
    for (const { collection, row } of mergedRows.filter(({ isChanged }) => isChanged)) {
      transaction.set(doc(firestore, getRowPath(uid, collection, row.id)), {
        ...row,
        syncedAt: serverTimestamp(),
      });
    }
    return mergedRows;
  }

  async function fetchPage<Cursor>(
    collection: CollectionName,
    constraints: QueryConstraint[],
    requestedPageSize: number,
    getCursor: (lastDocument: DocumentData) => Cursor,
  ): Promise<Page<Cursor>> {
    const pageSize = collection === 'journalEntries' ? SMALL_PAGE_SIZE : requestedPageSize;
    const reference = getCollection(firestore, getCollectionPath(uid, collection));
    const snapshot = await awaitResponse(
      getDocs(query(reference, ...constraints, limit(pageSize))),
    );
    const documents = snapshot.docs.map((document) => document.data());
    const lastDocument = documents[pageSize - 1];
    return {
      rows: documents.map(convertToRow),
      nextCursor: lastDocument ? getCursor(lastDocument) : null,
    };
  }

  return {
    // The SDK's own retries would hold up the queue for seconds while offline; the sync loop retries instead.
    commitOperations: (operations) =>
      awaitResponse(
        runTransaction(firestore, (transaction) => mergeInTransaction(transaction, operations), {
          maxAttempts: 1,
        }),
      ),

    async fetchChanges(collection, cursor) {
      if (collection === 'users') {
        const snapshot = await awaitResponse(getDoc(doc(firestore, getRowPath(uid, 'users', uid))));
        return { rows: snapshot.exists() ? [convertToRow(snapshot.data())] : [], nextCursor: null };
      }
      const constraints: QueryConstraint[] = [orderBy('syncedAt'), orderBy(documentId())];
      if (cursor) {
        const syncedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
        constraints.push(
          cursor.id === null ? startAfter(syncedAt) : startAfter(syncedAt, cursor.id),
        );
      }
      return fetchPage(collection, constraints, PAGE_SIZE, ({ syncedAt, id }) => ({
        seconds: syncedAt.seconds,
        nanoseconds: syncedAt.nanoseconds,
        id,
      }));
    },

    fetchHistory(collection, cursor) {
      const constraints: QueryConstraint[] = [
        orderBy('date', 'desc'),
        orderBy(documentId(), 'desc'),
      ];
      if (cursor) constraints.push(startAfter(cursor.date, cursor.id));
      return fetchPage(
        collection,
        constraints,
        cursor ? PAGE_SIZE : SMALL_PAGE_SIZE,
        ({ date, id }) => ({ date, id }),
      );
    },
  };
}
