import {
  canHoldCopies,
  CARD_COLLECTIONS,
  ENTRY_COLLECTIONS,
  listEnabledScopes,
  MINUTE_MS,
  type CallableRequest,
  type ShareGrant,
  type ShareScope,
} from '@midpath/core';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { getAnalyticsStartDate } from './analytics';
import { createSharingError } from './errors';
import { readGrant, readLocalDate, requireActiveGrant, updateGrant } from './grants';
import { deleteCopies, getCopyCollection } from './sentCopies';
import { loadSharedItems } from './sharedItems';
import { runReadTransaction, runWriteTransaction, type TransactionContext } from './SharingContext';
import { splitIntoChunks } from './splitIntoChunks';

/** Keeps a commit of the longest journal entries under Firestore's 10 MiB limit. */
const ENTRIES_PER_TRANSACTION = 25;
const CONCURRENT_TRANSACTION_COUNT = 8;
/** `sentAt` and `syncedAt` come from different clocks, so each send overlaps the last by this much. */
const SEND_OVERLAP_MS = MINUTE_MS;

/** One scope's part of a "Send now". */
interface ScopeSend {
  /** The grant as it was when the send started. */
  grant: ShareGrant;
  scope: ShareScope;
  startDate: string;
  startedAt: number;
}

/** Returns the ids of the entries that changed since the last send, or of all entries before the first. */
async function listUnsentEntryIds(
  database: Firestore,
  { grant, scope, startDate }: ScopeSend,
): Promise<string[]> {
  const entryCollection = ENTRY_COLLECTIONS[scope];
  const sentAt = grant.sentAt[scope];
  if (sentAt === undefined) {
    const entries = getRowCollection(database, grant.userId, entryCollection);
    const snapshot = await entries.where('date', '>=', startDate).select().get();
    return snapshot.docs.map(({ id }) => id);
  }

  const changedSince = Timestamp.fromMillis(sentAt - SEND_OVERLAP_MS);
  const collections = entryCollection === 'diaryEntries' ? CARD_COLLECTIONS : [entryCollection];
  const snapshots = await Promise.all(
    collections.map((collection) =>
      getRowCollection(database, grant.userId, collection)
        .where('syncedAt', '>', changedSince)
        .select('entryId')
        .get(),
    ),
  );
  const rows = snapshots.flatMap((snapshot) => snapshot.docs);
  return [...new Set<string>(rows.map((row) => row.get('entryId') ?? row.id))];
}

/** Throws if the client has withdrawn the scope's copies since the send started. */
async function requireSendableGrant(
  context: TransactionContext,
  send: ScopeSend,
): Promise<ShareGrant> {
  const grant = await readGrant(context, send.grant);
  if (!grant || !canHoldCopies(grant, send.scope)) throw createSharingError('grantChanged');
  return grant;
}

/** Reads and copies in one transaction, so a concurrent deletion cannot leave a copy behind. */
function copyEntries(server: ServerContext, send: ScopeSend, entryIds: string[]): Promise<void> {
  const { grant, scope, startDate } = send;
  const entries = getRowCollection(server.database, grant.userId, ENTRY_COLLECTIONS[scope]);
  const copies = getCopyCollection(server.database, grant, scope);
  return runWriteTransaction(server, async (context) => {
    await requireSendableGrant(context, send);
    const snapshots = await context.transaction.getAll(...entryIds.map((id) => entries.doc(id)));
    const sharedEntries = snapshots.filter(
      (entry) => entry.get('deletedAt') === null && entry.get('date') >= startDate,
    );
    for (const item of await loadSharedItems(context, grant.userId, scope, sharedEntries))
      context.transaction.set(copies.doc(item.entry.id), item);
  });
}

async function sendScope(server: ServerContext, send: ScopeSend): Promise<void> {
  const { grant, scope, startedAt } = send;
  // An interrupted request can leave unreadable copies, which setting `sentAt` would expose.
  if (grant.sentAt[scope] === undefined) await deleteCopies(server.database, grant, [scope]);

  const entryIds = await listUnsentEntryIds(server.database, send);
  const chunks = splitIntoChunks(entryIds, ENTRIES_PER_TRANSACTION);
  for (const concurrentChunks of splitIntoChunks(chunks, CONCURRENT_TRANSACTION_COUNT))
    await Promise.all(concurrentChunks.map((chunk) => copyEntries(server, send, chunk)));

  await runWriteTransaction(server, async (context) => {
    const { sentAt } = await requireSendableGrant(context, send);
    updateGrant(context, grant, { sentAt: { ...sentAt, [scope]: startedAt } });
  });
}

/** "Send now": brings the provider's copy of each enabled scope up to date. */
export async function sendCopies(
  server: ServerContext,
  userId: string,
  { providerId }: CallableRequest<'sendCopies'>,
): Promise<null> {
  const startedAt = server.getNow();
  const [grant, today] = await runReadTransaction(server, (context) =>
    Promise.all([
      requireActiveGrant(context, { userId, providerId }),
      readLocalDate(context, userId, startedAt),
    ]),
  );
  if (grant.live) throw createSharingError('grantChanged');

  for (const scope of listEnabledScopes(grant)) {
    const startDate = scope === 'analytics' ? getAnalyticsStartDate(grant, today) : grant.startDate;
    await sendScope(server, { grant, scope, startDate, startedAt });
  }
  return null;
}
