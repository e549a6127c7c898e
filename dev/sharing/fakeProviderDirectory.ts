import { normalizeText, type DirectoryProvider, type ProviderSearch } from '@midpath/core';
import { createSharingError } from '../../functions/src/sharing/errors';
import type { ProviderDirectory } from '../../functions/src/sharing/ProviderDirectory';
import { SAMPLE_PROVIDERS } from './sampleProviders';

function matchesSearch(provider: DirectoryProvider, search: ProviderSearch): boolean {
  if (search.kind === 'npi') return provider.npi === search.npi;
  const name = normalizeText(provider.name);
  const location = normalizeText(provider.location);
  return (
    provider.isOrganization === (search.kind === 'organization') &&
    [search.firstName, search.lastName, search.organizationName].every((term) =>
      name.includes(term),
    ) &&
    location.startsWith(search.city) &&
    location.endsWith(search.state)
  );
}

/** Searches the sample providers. The last name "outage" simulates a registry outage. */
export const fakeProviderDirectory: ProviderDirectory = {
  async searchProviders(search) {
    if (search.lastName === 'outage') throw createSharingError('directoryUnavailable');
    const providers = SAMPLE_PROVIDERS.filter((provider) => matchesSearch(provider, search));
    return { providers, hasMore: false };
  },
};
