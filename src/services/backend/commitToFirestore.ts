import {
  createShortId,
  getCollectionPath,
  getRowKey,
  getRowPath,
  isConfigurationCollection,
  mergeOperations,
  type CollectionName,
  type MergedRow,
  type RowWrite,
  type StampedOperation,
} from '@midpath/core';
import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type DocumentData,
} from 'firebase/firestore/lite';
import { getErrorReason, REQUEST_TIMEOUT_MS } from './Backend';
import { convertToRow, type FirestoreAccount } from './FirestoreAccount';

/** Firestore's limit on the values of an `in` filter. */
const MAX_QUERY_ID_COUNT = 30;
/** A commit's timeout allows for a link this slow: 32 kbit/s. */
const MIN_BYTES_PER_MS = 4;

type Documents = Map<string, DocumentData>;

async function readCollectionDocuments(
  { firestore, uid }: FirestoreAccount,
  collection: CollectionName,
  ids: string[],
): Promise<DocumentData[]> {
  const reference = getCollection(firestore, getCollectionPath(uid, collection));
  // One row needs no query, and the rules allow none on `users`.
  if (ids.length === 1) {
    const document = (await getDoc(doc(reference, ids[0]))).data();
    return document ? [document] : [];
  }
  const requests = [];
  for (let index = 0; index < ids.length; index += MAX_QUERY_ID_COUNT)
    requests.push(
      getDocs(
        query(reference, where(documentId(), 'in', ids.slice(index, index + MAX_QUERY_ID_COUNT))),
      ),
    );
  return (await Promise.all(requests)).flatMap(({ docs }) =>
    docs.map((document) => document.data()),
  );
}

/** Returns the existing documents of `writes`, by row key. */
async function readDocuments(account: FirestoreAccount, writes: RowWrite[]): Promise<Documents> {
  const documents: Documents = new Map();
  await Promise.all(
    Array.from(new Set(writes.map((write) => write.collection)), async (collection) => {
      const ids = new Set(
        writes.filter((write) => write.collection === collection).map(({ row }) => row.id),
      );
      for (const document of await readCollectionDocuments(account, collection, [...ids]))
        documents.set(getRowKey(collection, document.id), document);
    }),
  );
  return documents;
}

/** The rules refuse the batch unless each `writeToken` names its document's current version. */
async function writeRows(
  { firestore, uid }: FirestoreAccount,
  rows: MergedRow[],
  documents: Documents,
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const { collection, row } of rows) {
    const version = Math.floor(
      documents.get(getRowKey(collection, row.id))?.syncedAt.toMillis() ?? 0,
    );
    batch.set(doc(firestore, getRowPath(uid, collection, row.id)), {
      ...row,
      syncedAt: serverTimestamp(),
      writeToken: `${version}:${createShortId()}`,
    });
  }
  const collections = rows.map(({ collection }) => collection);
  if (collections.some(isConfigurationCollection) && !collections.includes('users'))
    batch.update(doc(firestore, getRowPath(uid, 'users', uid)), { syncedAt: serverTimestamp() });
  await batch.commit();
}

/**
 * Reads, merges and writes under optimistic locking. The SDK's transaction reads each row in its own
 * request, and starts with a timer, which Android does not run in the background.
 */
export async function commitToFirestore(
  account: FirestoreAccount,
  operations: readonly StampedOperation[],
): Promise<MergedRow[]> {
  const writes = operations.flatMap((operation) => operation.writes);
  const timeoutMs = REQUEST_TIMEOUT_MS + JSON.stringify(writes).length / MIN_BYTES_PER_MS;

  async function mergeAndWrite(writesToRead: RowWrite[]): Promise<MergedRow[]> {
    const documents = await readDocuments(account, writesToRead);
    const serverRows = new Map(
      Array.from(documents, ([key, document]) => [key, convertToRow(document)]),
    );
    const mergedRows = mergeOperations(operations, serverRows);
    await writeRows(
      account,
      mergedRows.filter(({ isChanged }) => isChanged),
      documents,
    );
    return mergedRows;
  }

  try {
    // A row that is new to this phone is usually new to the server, so the first attempt does not read it.
    const knownWrites = writes.filter(({ baseUpdatedAt }) => baseUpdatedAt > 0);
    return await account.sendRequest(() => mergeAndWrite(knownWrites), timeoutMs);
  } catch (error) {
    if (getErrorReason(error) !== 'refused') throw error;
    return account.sendRequest(() => mergeAndWrite(writes), timeoutMs);
  }
}
