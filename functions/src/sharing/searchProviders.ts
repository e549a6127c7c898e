import type { ProviderSearch, ProviderSearchResult } from '@midpath/core';
import { enforceCallerLimit } from './rateLimits';
import type { SharingContext } from './SharingContext';

export async function searchProviders(
  server: SharingContext,
  uid: string,
  search: ProviderSearch,
): Promise<ProviderSearchResult> {
  await enforceCallerLimit(server, 'directoryRequest', uid);
  return server.providerDirectory.searchProviders(search);
}
