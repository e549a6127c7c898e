import {
  assembleCards,
  computeAnalytics,
  getRangeEndingOn,
  MIN_SHARED_PERIOD_CARD_COUNT,
  MIN_TREND_CARD_COUNT,
  SHARED_ANALYTICS_DAY_COUNTS,
  type AnalyticsPeriod,
  type CallableRequest,
  type Provider,
  type ShareGrant,
} from '@midpath/core';
import type { ServerContext } from '../shared/ServerContext';
import { readLocalDate, requireActiveGrant } from './grants';
import { listReadableItems } from './listReadableItems';
import { runReadTransaction, type TransactionContext } from './SharingContext';

const LONGEST_DAY_COUNT = Math.max(...SHARED_ANALYTICS_DAY_COUNTS);
/** After travel across the date line, up to two cards can be dated later than the local date. */
const MAX_CARD_COUNT = LONGEST_DAY_COUNT + 2;

/** Returns the first date of the period that ends on `endDate`, but never one before the grant's start. */
export function getAnalyticsStartDate(
  grant: ShareGrant,
  endDate: string,
  dayCount = LONGEST_DAY_COUNT,
): string {
  const { startDate } = getRangeEndingOn(endDate, dayCount);
  return startDate > grant.startDate ? startDate : grant.startDate;
}

/**
 * The periods end today for a live grant, and otherwise on the date of the last "Send now". There
 * are none until the grant covers `MIN_TREND_CARD_COUNT` cards.
 */
export async function computeSharedAnalytics(
  context: TransactionContext,
  grant: ShareGrant,
): Promise<AnalyticsPeriod[]> {
  const items = await listReadableItems(context, grant, 'analytics', { limit: MAX_CARD_COUNT });
  const endInstant = grant.live ? context.getNow() : grant.sentAt.analytics;
  if (endInstant === undefined) return [];
  const endDate = await readLocalDate(context, grant.userId, endInstant);

  const cards = assembleCards({
    diaryEntries: items.map((item) => item.entry),
    entryTargets: items.flatMap((item) => item.targets),
    entrySkills: items.flatMap((item) => item.skills),
    entryActivities: items.flatMap((item) => item.activities),
  });
  if (cards.length < MIN_TREND_CARD_COUNT) return [];

  const periods = SHARED_ANALYTICS_DAY_COUNTS.map((maxDayCount) => {
    const range = { startDate: getAnalyticsStartDate(grant, endDate, maxDayCount), endDate };
    return { maxDayCount, range, analytics: computeAnalytics(cards, range) };
  });
  return periods.filter(
    ({ analytics: { filledDayCount } }) =>
      filledDayCount === 0 || filledDayCount >= MIN_SHARED_PERIOD_CARD_COUNT,
  );
}

export function getClientAnalytics(
  server: ServerContext,
  provider: Provider,
  { clientId }: CallableRequest<'getClientAnalytics'>,
): Promise<{ periods: AnalyticsPeriod[] }> {
  return runReadTransaction(server, async (context) => {
    const grant = await requireActiveGrant(context, { userId: clientId, providerId: provider.id });
    return { periods: await computeSharedAnalytics(context, grant) };
  });
}
