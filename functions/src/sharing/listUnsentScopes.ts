import { isDeepStrictEqual } from 'node:util';
import type { CallableRequest, ShareScope } from '@midpath/core';
import type { ServerContext } from '../shared/ServerContext';
import { listSendRanges, listUnsentDates, type SendRange } from './listUnsentDates';
import { splitIntoSpans } from './planReads';
import { getCopyCollection } from './sentCopies';
import { buildCopiesOnDates } from './sharedItems';
import { runReadTransaction, type TransactionContext } from './SharingContext';

async function hasUnsentItemOnDates(
  context: TransactionContext,
  { grant, scope }: SendRange,
  dates: string[],
): Promise<boolean> {
  const items = await buildCopiesOnDates(context, grant.userId, scope, dates);
  if (items.length === 0) return false;
  if (grant.sentAt[scope] === undefined) return true;

  const collection = getCopyCollection(context.database, grant, scope);
  const references = items.map(({ entry }) => collection.doc(entry.id));
  const copies = await context.transaction.getAll(...references);
  return items.some((item, index) => !isDeepStrictEqual(item, copies[index]?.data()));
}

/** The first span usually has the answer, so the reads are kept small. */
async function hasUnsentItem(server: ServerContext, range: SendRange): Promise<boolean> {
  const unsentDates = await listUnsentDates(server.database, range, null);
  for (const dates of splitIntoSpans(unsentDates)) {
    if (await runReadTransaction(server, (context) => hasUnsentItemOnDates(context, range, dates)))
      return true;
  }
  return false;
}

/** Returns the scopes in which "Send now" would change what the provider reads. */
export async function listUnsentScopes(
  server: ServerContext,
  userId: string,
  { providerId }: CallableRequest<'listUnsentScopes'>,
): Promise<ShareScope[]> {
  const scopes: ShareScope[] = [];
  for (const range of await listSendRanges(server, { userId, providerId })) {
    if (await hasUnsentItem(server, range)) scopes.push(range.scope);
  }
  return scopes;
}
