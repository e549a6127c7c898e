import type { SharedDataPage, ShareScope } from '@midpath/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRequest, type Request } from '@/hooks';
import { useServices } from '@/services';
import { useAccount } from '@/store';

interface SharedDataPages {
  pages: SharedDataPage[];
  hasNextPage: boolean;
  nextPageRequest: Request<[]>;
}

/** Reads from the server and not from this phone, whose rows can differ from the provider's copy. */
export function useSharedDataPages(providerId: string, scope: ShareScope): SharedDataPages {
  const account = useAccount();
  const { backend } = useServices();
  const [pages, setPages] = useState<SharedDataPage[]>([]);
  const cursor = pages[pages.length - 1]?.nextCursor ?? null;

  const nextPageRequest = useRequest(async () => {
    // Queued edits are about to reach a live provider, so they belong in the preview.
    await account.syncNow([]);
    const page = await backend.callFunction('previewSharedData', { providerId, scope, cursor });
    setPages([...pages, page]);
  });
  const loadFirstPage = useEffectEvent(nextPageRequest.run);
  useEffect(() => void loadFirstPage(), []);

  return { pages, hasNextPage: cursor !== null, nextPageRequest };
}
