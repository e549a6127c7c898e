import { getLocalDate, getLocalTime, type GrantState, type ShareGrant } from '@midpath/core';
import { formatDate, formatDateWithContext, formatTime, i18n } from '@/i18n';
import type { Services } from '@/services';
import { getToday } from '@/services/device/getToday';
import type { GrantWithState } from './useGrants';

/** A grant's state, with `active` split by the live link. */
export type AccessMode = 'live' | 'notLive' | Exclude<GrantState, 'active'>;

export function getAccessMode({ state, live }: GrantWithState): AccessMode {
  if (state !== 'active') return state;
  return live ? 'live' : 'notLive';
}

export function getAccessLabel(grant: GrantWithState): string {
  const key = grant.endReason === 'inviteCancelled' ? grant.endReason : getAccessMode(grant);
  return i18n.t(`sharing:badges.${key}`);
}

/** Joins with "and" throughout, because a name with a credential contains a comma. `grants` must not be empty. */
export function joinProviderNames(grants: readonly Pick<ShareGrant, 'providerName'>[]): string {
  return grants
    .map((grant) => grant.providerName)
    .reduce((names, lastName) => i18n.t('sharing:namePair', { names, lastName }));
}

export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns "Dec 2", or "Dec 2, 2025" for a start date in another year than `today`. */
export function formatStartDate(
  { startDate }: Pick<ShareGrant, 'startDate'>,
  today: string,
): string {
  const isThisYear = startDate.slice(0, 4) === today.slice(0, 4);
  return formatDate(startDate, isThisYear ? 'monthDay' : 'monthDayYear');
}

/** Returns "Sat, Jan 9, 9:10 PM" in the phone's time zone. */
export function formatInstant(
  instant: number,
  { clock, locale }: Pick<Services, 'clock' | 'locale'>,
): string {
  const timeZone = clock.getTimeZone();
  return i18n.t('sharing:instant', {
    date: formatDateWithContext(getLocalDate(new Date(instant), timeZone), getToday(clock)),
    time: formatTime(getLocalTime(new Date(instant), timeZone), locale.uses24HourClock()),
  });
}
