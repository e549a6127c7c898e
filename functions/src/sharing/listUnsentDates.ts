import {
  ENTRY_COLLECTIONS,
  listEnabledScopes,
  MINUTE_MS,
  type ShareGrant,
  type ShareScope,
} from '@midpath/core';
import {
  Timestamp,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { getAnalyticsStartDate } from './analytics';
import { createSharingError } from './errors';
import { readLocalDate, requireActiveGrant, type GrantKey } from './grants';
import { listScopeCollections } from './liveRows';
import type { SendCheckpoint } from './sendProgress';
import { runReadTransaction } from './SharingContext';

/** `sentAt` and `syncedAt` come from different clocks, so each send overlaps the last by this much. */
const SEND_OVERLAP_MS = MINUTE_MS;

/** What "Send now" covers in one scope. */
export interface SendRange {
  grant: ShareGrant;
  scope: ShareScope;
  startDate: string;
}

/** Returns one range per enabled scope. Throws unless the grant is active and not live. */
export async function listSendRanges(server: ServerContext, key: GrantKey): Promise<SendRange[]> {
  const [grant, today] = await runReadTransaction(server, (context) =>
    Promise.all([
      requireActiveGrant(context, key),
      readLocalDate(context, key.userId, server.getNow()),
    ]),
  );
  if (grant.live) throw createSharingError('grantChanged');
  return listEnabledScopes(grant).map((scope) => ({
    grant,
    scope,
    startDate: scope === 'analytics' ? getAnalyticsStartDate(grant, today) : grant.startDate,
  }));
}

function buildChangeQueries(
  database: Firestore,
  { grant, scope, startDate }: SendRange,
  copiedAt: number | undefined,
): Query[] {
  const entryCollection = ENTRY_COLLECTIONS[scope];
  if (copiedAt === undefined)
    return [
      getRowCollection(database, grant.userId, entryCollection).where('date', '>=', startDate),
    ];

  const changedSince = Timestamp.fromMillis(copiedAt - SEND_OVERLAP_MS);
  return listScopeCollections(scope).map((collection) =>
    getRowCollection(database, grant.userId, collection).where('syncedAt', '>', changedSince),
  );
}

/** Returns the dates with a row that changed since `copiedAt`, or with any entry if it is undefined. */
async function listChangedDates(
  database: Firestore,
  range: SendRange,
  copiedAt: number | undefined,
): Promise<string[]> {
  const dates = new Set<string>();
  await Promise.all(
    buildChangeQueries(database, range, copiedAt).map(async (query) => {
      // A year of changes can be 80,000 rows, so they are streamed.
      const rows = query.select('date').stream() as AsyncIterable<unknown>;
      for await (const row of rows) dates.add((row as QueryDocumentSnapshot).get('date'));
    }),
  );
  return [...dates].filter((date) => date >= range.startDate);
}

/** Returns the dates whose copies can be missing or stale, oldest first. */
export async function listUnsentDates(
  database: Firestore,
  range: SendRange,
  checkpoint: SendCheckpoint | null,
): Promise<string[]> {
  const dates = await listChangedDates(database, range, range.grant.sentAt[range.scope]);
  if (!checkpoint) return dates.sort();

  const { copiedAt, lastDate } = checkpoint;
  const datesChangedSinceCopy = await listChangedDates(database, range, copiedAt);
  return [
    ...datesChangedSinceCopy.filter((date) => date <= lastDate),
    ...dates.filter((date) => date > lastDate),
  ].sort();
}
