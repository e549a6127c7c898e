import type { ServerRow } from '@midpath/core';
import type { DocumentData, Firestore } from 'firebase/firestore/lite';
import type { SendRequest } from './createRequestSender';

/** What a request for one account's rows needs. */
export interface FirestoreAccount {
  firestore: Firestore;
  uid: string;
  sendRequest: SendRequest;
}

export function convertToRow({ syncedAt, writeToken, ...row }: DocumentData): ServerRow {
  return row as ServerRow;
}
