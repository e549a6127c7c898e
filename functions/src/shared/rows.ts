import {
  applyFieldDefaults,
  getCollectionPath,
  getRowPath,
  type CollectionName,
  type Row,
  type RowFields,
} from '@midpath/core';
import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';

export function getRowCollection(
  database: Firestore,
  uid: string,
  collection: CollectionName,
): CollectionReference {
  return database.collection(getCollectionPath(uid, collection));
}

export function getRowReference(
  database: Firestore,
  uid: string,
  collection: CollectionName,
  id: string,
): DocumentReference {
  return database.doc(getRowPath(uid, collection, id));
}

export async function readRow<Name extends CollectionName>(
  database: Firestore,
  uid: string,
  collection: Name,
  id: string,
): Promise<Row<Name> | undefined> {
  const row = (await getRowReference(database, uid, collection, id).get()).data();
  return row && (applyFieldDefaults(collection, row) as Row<Name>);
}

/** Phones pull by `syncedAt`, so every server write to a user's row must pass through this function. */
export function addSyncedAt(fields: object): DocumentData {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}

/** Builds the document of a row that the server creates. Any phone edit wins over its fields. */
export function buildRowDocument<Name extends CollectionName>(
  { uid, id, now }: { uid: string; id: string; now: number },
  fields: RowFields<Name>,
): DocumentData {
  return addSyncedAt({
    id,
    userId: uid,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    fieldUpdatedAt: {},
    ...fields,
  });
}
