import {
  DEFAULT_MEDITATION_THEME,
  MEDITATION_THEMES,
  MEDITATIONS_COLLECTION,
  type RecordingDocument,
} from '@midpath/core';
import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { awaitResponse } from '../backend/awaitResponse';
import type { RemoteCatalogue } from './MeditationServices';

const PAGE_SIZE = 500;

function convertToRecordingDocument({
  syncedAt,
  theme,
  ...fields
}: DocumentData): RecordingDocument {
  // The importer can be newer than the installed app.
  const knownTheme = MEDITATION_THEMES.includes(theme) ? theme : DEFAULT_MEDITATION_THEME;
  return { ...fields, theme: knownTheme } as RecordingDocument;
}

export function createFirestoreCatalogue(firestore: Firestore): RemoteCatalogue {
  return {
    async fetchChanges(cursor) {
      const constraints: QueryConstraint[] = [
        orderBy('syncedAt'),
        orderBy(documentId()),
        limit(PAGE_SIZE),
      ];
      if (cursor)
        constraints.push(startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id));
      const { docs } = await awaitResponse(
        getDocs(query(collection(firestore, MEDITATIONS_COLLECTION), ...constraints)),
      );

      const lastDocument = docs[docs.length - 1];
      if (!lastDocument) return { documents: [], cursor, hasMore: false };
      const { seconds, nanoseconds }: Timestamp = lastDocument.get('syncedAt');
      return {
        documents: docs.map((document) => convertToRecordingDocument(document.data())),
        cursor: { seconds, nanoseconds, id: lastDocument.id },
        hasMore: docs.length === PAGE_SIZE,
      };
    },
  };
}
