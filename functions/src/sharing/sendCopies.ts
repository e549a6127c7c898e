import {
  canHoldCopies,
  ENTRY_COLLECTIONS,
  listEnabledScopes,
  type CallableRequest,
  type SharedItem,
  type ShareGrant,
} from '@midpath/core';
import { getRowCollection } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { getAnalyticsStartDate } from './analytics';
import { createSharingError } from './errors';
import { readGrant, readLocalDate, requireActiveGrant, updateGrant } from './grants';
import { listUnsentDates, type ScopeSend } from './listUnsentDates';
import { deleteCopies, getCopyCollection, isWithdrawn } from './sentCopies';
import { listRowsOnDates, loadSharedItems } from './sharedItems';
import { runReadTransaction, runWriteTransaction, type TransactionContext } from './SharingContext';

/** Keeps a commit of the longest journal entries under Firestore's 10 MiB limit. */
const COPIES_PER_COMMIT = 25;

function groupDatesByYear(dates: string[]): string[][] {
  const years = new Set(dates.map((date) => date.slice(0, 4)));
  return [...years].map((year) => dates.filter((date) => date.startsWith(year)));
}

function splitIntoCommits(items: SharedItem[]): SharedItem[][] {
  return Array.from({ length: Math.ceil(items.length / COPIES_PER_COMMIT) }, (_, index) =>
    items.slice(index * COPIES_PER_COMMIT, (index + 1) * COPIES_PER_COMMIT),
  );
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

/** Reads each entry again as it commits, so a deletion during the send cannot leave a copy behind. */
function writeCopies(server: ServerContext, send: ScopeSend, items: SharedItem[]): Promise<void> {
  const entries = getRowCollection(
    server.database,
    send.grant.userId,
    ENTRY_COLLECTIONS[send.scope],
  );
  const copies = getCopyCollection(server.database, send.grant, send.scope);
  const entryReferences = items.map(({ entry }) => entries.doc(entry.id));
  return runWriteTransaction(server, async (context) => {
    const grant = await requireSendableGrant(context, send);
    const currentEntries = await context.transaction.getAll(...entryReferences);
    items.forEach((item, index) => {
      const entry = currentEntries[index]?.data();
      if (entry && !isWithdrawn(entry, item, grant))
        context.transaction.set(copies.doc(entry.id), item);
    });
  });
}

async function sendScope(server: ServerContext, send: ScopeSend): Promise<void> {
  const { grant, scope, startedAt } = send;
  // An interrupted request can leave unreadable copies, which setting `sentAt` would expose.
  if (grant.sentAt[scope] === undefined) await deleteCopies(server.database, grant, [scope]);

  // One year at a time bounds the memory in use, and the range that an edit to an old entry spans.
  for (const dates of groupDatesByYear(await listUnsentDates(server.database, send))) {
    const items = await runReadTransaction(server, async (context) => {
      const entries = await listRowsOnDates(context, grant.userId, ENTRY_COLLECTIONS[scope], dates);
      return loadSharedItems(context, grant.userId, scope, entries);
    });
    await Promise.all(splitIntoCommits(items).map((chunk) => writeCopies(server, send, chunk)));
  }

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
