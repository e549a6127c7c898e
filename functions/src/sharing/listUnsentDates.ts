import {
  CARD_COLLECTIONS,
  ENTRY_COLLECTIONS,
  MINUTE_MS,
  type ShareGrant,
  type ShareScope,
} from '@midpath/core';
import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';

/** `sentAt` and `syncedAt` come from different clocks, so each send overlaps the last by this much. */
const SEND_OVERLAP_MS = MINUTE_MS;

/** One scope's part of a "Send now". */
export interface ScopeSend {
  /** The grant as it was at `startedAt`. */
  grant: ShareGrant;
  scope: ShareScope;
  startDate: string;
  startedAt: number;
}

function buildUnsentRowQueries(
  database: Firestore,
  { grant, scope, startDate }: ScopeSend,
): Query[] {
  const entryCollection = ENTRY_COLLECTIONS[scope];
  const sentAt = grant.sentAt[scope];
  if (sentAt === undefined)
    return [
      getRowCollection(database, grant.userId, entryCollection).where('date', '>=', startDate),
    ];

  const changedSince = Timestamp.fromMillis(sentAt - SEND_OVERLAP_MS);
  const collections = entryCollection === 'diaryEntries' ? CARD_COLLECTIONS : [entryCollection];
  return collections.map((collection) =>
    getRowCollection(database, grant.userId, collection).where('syncedAt', '>', changedSince),
  );
}

/** Returns the dates with a row that changed since the last send, or with any entry before the first send. */
export async function listUnsentDates(database: Firestore, send: ScopeSend): Promise<string[]> {
  const snapshots = await Promise.all(
    buildUnsentRowQueries(database, send).map((query) => query.select('date').get()),
  );
  const dates = snapshots.flatMap(({ docs }) => docs.map((row): string => row.get('date')));
  return [...new Set(dates)].filter((date) => date >= send.startDate);
}
