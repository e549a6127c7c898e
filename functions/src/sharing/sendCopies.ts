import { ENTRY_COLLECTIONS, type CallableRequest, type SharedItem } from '@midpath/core';
import { getRowCollection } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { deleteSatisfiedAssignments } from './assignments';
import { listSendRanges, listUnsentDates, type SendRange } from './listUnsentDates';
import {
  finishSend,
  requireCurrentSend,
  saveCheckpoint,
  startSend,
  type ScopeSend,
} from './sendProgress';
import { deleteCopies, getCopyCollection, isWithdrawn } from './sentCopies';
import { loadItemsOnDates, splitIntoReads } from './sharedItems';
import { runReadTransaction, runWriteTransaction } from './SharingContext';
import { splitIntoChunks } from './splitIntoChunks';

/** Keeps a commit of the longest journal entries under Firestore's 10 MiB limit. */
const COPIES_PER_COMMIT = 15;

/** Reads each entry again as it commits, so a deletion during the send cannot leave a copy behind. */
function writeCopies(server: ServerContext, send: ScopeSend, items: SharedItem[]): Promise<void> {
  const { grant, scope } = send;
  const entries = getRowCollection(server.database, grant.userId, ENTRY_COLLECTIONS[scope]);
  const copies = getCopyCollection(server.database, grant, scope);
  const entryReferences = items.map(({ entry }) => entries.doc(entry.id));
  return runWriteTransaction(server, async (context) => {
    await requireCurrentSend(context, send);
    const currentEntries = await context.transaction.getAll(...entryReferences);
    items.forEach((item, index) => {
      const entry = currentEntries[index]?.data();
      if (entry && !isWithdrawn(entry, item, grant))
        context.transaction.set(copies.doc(entry.id), item);
    });
  });
}

async function sendRange(server: ServerContext, range: SendRange): Promise<void> {
  const { scope } = range;
  const send = await runWriteTransaction(server, (context) =>
    startSend(context, range.grant, scope),
  );
  const { grant, checkpoint } = send;
  // An interrupted withdrawal can leave unreadable copies, which setting `sentAt` would expose.
  if (grant.sentAt[scope] === undefined && !checkpoint)
    await deleteCopies(server.database, grant, [scope]);

  const unsentDates = await listUnsentDates(server.database, { ...range, grant }, checkpoint);
  for (const dates of splitIntoReads(unsentDates)) {
    const items = await runReadTransaction(server, (context) =>
      loadItemsOnDates(context, grant.userId, scope, dates),
    );
    for (const chunk of splitIntoChunks(items, COPIES_PER_COMMIT))
      await writeCopies(server, send, chunk);
    const lastDate = dates.at(-1) as string;
    await runWriteTransaction(server, (context) => saveCheckpoint(context, send, lastDate));
  }
  await runWriteTransaction(server, (context) => finishSend(context, send));
}

/** "Send now": brings the provider's copy of each enabled scope up to date. It resumes an interrupted send. */
export async function sendCopies(
  server: ServerContext,
  userId: string,
  { providerId }: CallableRequest<'sendCopies'>,
): Promise<null> {
  for (const range of await listSendRanges(server, { userId, providerId }))
    await sendRange(server, range);
  await deleteSatisfiedAssignments(server, userId);
  return null;
}
