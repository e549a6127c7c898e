import type { CallableRequest, SharedItem } from '@midpath/core';
import type { ServerContext } from '../shared/ServerContext';
import { deleteSatisfiedAssignments } from './assignments';
import { listSendRanges, listUnsentDates, type SendRange } from './listUnsentDates';
import { planReads } from './planReads';
import { finishSend, saveCheckpoint, startSend, type ScopeSend } from './sendProgress';
import { deleteCopies } from './sentCopies';
import { buildCopiesOnDates } from './sharedItems';
import { runReadTransaction, runWriteTransaction } from './SharingContext';
import { writeCopies } from './writeCopies';

/** Each read runs while the previous one's copies are written, so at most two are in memory. */
async function copyReads(server: ServerContext, send: ScopeSend, reads: string[][]): Promise<void> {
  async function readCopies(dates: string[] | undefined): Promise<SharedItem[]> {
    if (!dates) return [];
    return runReadTransaction(server, (context) =>
      buildCopiesOnDates(context, send.grant.userId, send.scope, dates),
    );
  }

  let copies = await readCopies(reads[0]);
  for (const [index, dates] of reads.entries()) {
    const nextDates = reads[index + 1];
    [copies] = await Promise.all([readCopies(nextDates), writeCopies(server, send, copies)]);
    const lastDate = dates.at(-1) as string;
    if (nextDates)
      await runWriteTransaction(server, (context) => saveCheckpoint(context, send, lastDate));
  }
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
  await copyReads(server, send, await planReads(server.database, grant.userId, scope, unsentDates));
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
