import type { ProviderSearch, ProviderSearchResult } from '@midpath/core';

/** The national provider registry. */
export interface ProviderDirectory {
  /** Names match by prefix. Rejects with the reason `searchRefused` or `directoryUnavailable`. */
  searchProviders(search: ProviderSearch): Promise<ProviderSearchResult>;
}
