import { getCollectionPath, getRowPath, type CollectionName } from '@midpath/core';
import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type DocumentData,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { getErrorReason, type ChangeCursor, type Page, type RemoteRows } from './Backend';
import { commitToFirestore } from './commitToFirestore';
import { convertToRow, type FirestoreAccount } from './FirestoreAccount';
import { PageSizer } from './PageSizer';

/** The assumed size of a row, until a page has been measured. */
const ROW_BYTE_COUNT = 400;
const JOURNAL_ROW_BYTE_COUNT = 8000;

function getChangeCursor({ syncedAt, id }: DocumentData): ChangeCursor {
  return { seconds: syncedAt.seconds, nanoseconds: syncedAt.nanoseconds, id };
}

function buildPage<Cursor>(documents: DocumentData[], nextCursor: Cursor | null): Page<Cursor> {
  const latestDocument = [...documents]
    .sort((left, right) => left.syncedAt.toMillis() - right.syncedAt.toMillis())
    .pop();
  return {
    rows: documents.map(convertToRow),
    nextCursor,
    latestChange: latestDocument ? getChangeCursor(latestDocument) : null,
  };
}

export function createFirestoreRows(account: FirestoreAccount): RemoteRows {
  const { firestore, uid, sendRequest } = account;
  const pageSizers: Partial<Record<CollectionName, PageSizer>> = {};

  async function fetchPage<Cursor>(
    collection: CollectionName,
    constraints: QueryConstraint[],
    getCursor: (lastDocument: DocumentData) => Cursor,
  ): Promise<Page<Cursor>> {
    const sizer = (pageSizers[collection] ??= new PageSizer(
      collection === 'journalEntries' ? JOURNAL_ROW_BYTE_COUNT : ROW_BYTE_COUNT,
    ));
    const { rowCount, timeoutMs } = sizer;
    const pageQuery = query(
      getCollection(firestore, getCollectionPath(uid, collection)),
      ...constraints,
      limit(rowCount),
    );
    const startTime = performance.now();
    const snapshot = await sendRequest(() => getDocs(pageQuery), timeoutMs).catch(
      (error: unknown) => {
        if (getErrorReason(error) === 'timeout') sizer.recordTimeout();
        throw error;
      },
    );
    const documents = snapshot.docs.map((document) => document.data());
    sizer.recordPage(documents, performance.now() - startTime);
    const lastDocument = documents[rowCount - 1];
    return buildPage(documents, lastDocument ? getCursor(lastDocument) : null);
  }

  return {
    commitOperations: (operations) => commitToFirestore(account, operations),

    async fetchChanges(collection, cursor) {
      if (collection === 'users') {
        const snapshot = await sendRequest(() =>
          getDoc(doc(firestore, getRowPath(uid, 'users', uid))),
        );
        return buildPage<ChangeCursor>(snapshot.exists() ? [snapshot.data()] : [], null);
      }
      const constraints: QueryConstraint[] = [orderBy('syncedAt'), orderBy(documentId())];
      if (cursor) {
        const syncedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
        constraints.push(
          cursor.id === null ? startAfter(syncedAt) : startAfter(syncedAt, cursor.id),
        );
      }
      return fetchPage(collection, constraints, getChangeCursor);
    },

    fetchHistory(collection, cursor) {
      const constraints: QueryConstraint[] = [
        orderBy('date', 'desc'),
        orderBy(documentId(), 'desc'),
      ];
      if (cursor) constraints.push(startAfter(cursor.date, cursor.id));
      return fetchPage(collection, constraints, ({ date, id }) => ({ date, id }));
    },
  };
}
