import type { CallableRequest, SharedDataPage } from '@midpath/core';
import type { ServerContext } from '../shared/ServerContext';
import { computeSharedAnalytics } from './analytics';
import { requireActiveGrant } from './grants';
import { listReadableItems } from './listReadableItems';
import { runReadTransaction } from './SharingContext';

const PAGE_SIZE = 14;

/** "See what they see": returns to the client one page of what the provider can read now. */
export function previewSharedData(
  server: ServerContext,
  userId: string,
  { providerId, scope, cursor }: CallableRequest<'previewSharedData'>,
): Promise<SharedDataPage> {
  return runReadTransaction(server, async (context) => {
    const grant = await requireActiveGrant(context, { userId, providerId });
    if (scope === 'analytics')
      return { scope, items: await computeSharedAnalytics(context, grant), nextCursor: null };

    // One extra item shows whether another page exists.
    const items = await listReadableItems(context, grant, scope, { limit: PAGE_SIZE + 1, cursor });
    const lastItem = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
    const nextCursor = lastItem ? { date: lastItem.date, id: lastItem.entry.id } : null;
    return { scope, items: items.slice(0, PAGE_SIZE), nextCursor } as SharedDataPage;
  });
}
