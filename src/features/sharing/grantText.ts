import type { ShareGrant } from '@midpath/core';
import { formatDate, i18n } from '@/i18n';
import type { GrantWithState } from './useGrants';

/** A grant's state, with `active` split by the live link. */
export type AccessMode = 'live' | 'notLive' | 'pending' | 'paused' | 'revoked';

export function getAccessMode({ state, live }: GrantWithState): AccessMode {
  if (state !== 'active') return state;
  return live ? 'live' : 'notLive';
}

/** Joins with "and" throughout, because a name with a credential contains a comma. `grants` must not be empty. */
export function joinProviderNames(grants: readonly ShareGrant[]): string {
  return grants
    .map((grant) => grant.providerName)
    .reduce((names, lastName) => i18n.t('sharing:namePair', { names, lastName }));
}

export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns "Dec 2", or "Dec 2, 2025" for a start date in another year than `today`. */
export function formatStartDate({ startDate }: ShareGrant, today: string): string {
  const isThisYear = startDate.slice(0, 4) === today.slice(0, 4);
  return formatDate(startDate, isThisYear ? 'monthDay' : 'monthDayYear');
}
