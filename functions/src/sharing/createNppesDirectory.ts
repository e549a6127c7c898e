import type { ProviderSearch } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { convertNppesRecord, type NppesRecord } from './convertNppesRecord';
import { createSharingError } from './errors';
import type { ProviderDirectory } from './ProviderDirectory';

const MAX_RESULT_COUNT = 25;

const ENUMERATION_TYPES = { person: 'NPI-1', organization: 'NPI-2', npi: '' };

interface NppesOptions {
  apiUrl: string;
  timeoutMs: number;
}

/** The registry reports a refused search with HTTP 200 and `Errors`. */
interface NppesResponse {
  results?: NppesRecord[];
  Errors?: unknown[];
}

function addWildcard(term: string): string {
  return term === '' ? '' : `${term}*`;
}

function buildQuery(search: ProviderSearch): URLSearchParams {
  const parameters = {
    version: '2.1',
    enumeration_type: ENUMERATION_TYPES[search.kind],
    number: search.npi,
    first_name: addWildcard(search.firstName),
    last_name: addWildcard(search.lastName),
    organization_name: addWildcard(search.organizationName),
    city: search.city,
    state: search.state.toUpperCase(),
    // `result_count` is only the page's size, so one extra result shows whether more exist.
    limit: String(MAX_RESULT_COUNT + 1),
  };
  return new URLSearchParams(Object.entries(parameters).filter(([, value]) => value !== ''));
}

/** Returns null if the request fails, times out or does not return JSON. */
async function fetchResponse(url: string, timeoutMs: number): Promise<NppesResponse | null> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (response.ok) return (await response.json()) as NppesResponse;
    logger.warn('NPPES request failed', { status: response.status });
  } catch (error) {
    // An error message can quote the search terms, so only its name is logged.
    logger.warn('NPPES request failed', { errorName: (error as Error).name });
  }
  return null;
}

/** The United States NPI registry, API version 2.1. */
export function createNppesDirectory({ apiUrl, timeoutMs }: NppesOptions): ProviderDirectory {
  return {
    async searchProviders(search) {
      const response = await fetchResponse(`${apiUrl}?${buildQuery(search)}`, timeoutMs);
      if (response?.Errors) throw createSharingError('searchRefused');
      if (!response?.results) throw createSharingError('directoryUnavailable');
      return {
        providers: response.results
          .slice(0, MAX_RESULT_COUNT)
          .map((record) => convertNppesRecord(record, search)),
        hasMore: response.results.length > MAX_RESULT_COUNT,
      };
    },
  };
}
