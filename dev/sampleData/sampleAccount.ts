import { buildNewUserFields, DAY_MS } from '@midpath/core';
import { buildSampleEntitlementRows } from '../subscription/sampleRows';
import { buildCardConfigurationRows, SAMPLE_CARD_ITEMS, type CardItems } from './sampleCards';
import { buildSampleCardRows } from './sampleHistory';
import { buildSampleWritingRows } from './sampleWriting';
import { buildSeedRow, type SeedContext, type SeedRow } from './seedRow';

export interface SampleAccountOptions {
  /** Defaults to true. */
  isOnboarded?: boolean;
  /** Defaults to `SAMPLE_CARD_ITEMS`, or to none before onboarding. */
  cardItems?: CardItems;
  /** Days of cards, ending yesterday. Every eleventh day, from the fourth, is left empty. Defaults to 0. */
  historyDayCount?: number;
  subscription?: 'active' | 'expired';
  /** Adds journal entries, crisis content, assessments and a reminder. */
  hasWriting?: boolean;
  /** Rows to add. One with the id of a sample row replaces it. */
  buildExtraRows?: (context: SeedContext) => SeedRow[];
}

export const NO_CARD_ITEMS: CardItems = { targets: [], skills: [], activities: [] };

export function buildSampleAccountRows(
  context: SeedContext & { timeZone: string },
  options: SampleAccountOptions = {},
): SeedRow[] {
  const {
    isOnboarded = true,
    historyDayCount = 0,
    subscription,
    hasWriting,
    buildExtraRows,
  } = options;
  const cardItems = options.cardItems ?? (isOnboarded ? SAMPLE_CARD_ITEMS : NO_CARD_ITEMS);
  const signUpContext = { ...context, now: context.now - (historyDayCount + 1) * DAY_MS };
  const filledDays = Array.from({ length: historyDayCount }, (_, index) => index + 1).filter(
    (daysAgo) => daysAgo % 11 !== 4,
  );

  return [
    buildSeedRow(signUpContext, 'users', context.uid, {
      ...buildNewUserFields(context.uid),
      timezone: context.timeZone,
      onboardingDone: isOnboarded,
    }),
    ...buildCardConfigurationRows(signUpContext, cardItems),
    ...filledDays.flatMap((daysAgo) => buildSampleCardRows(context, cardItems, daysAgo)),
    ...(subscription ? buildSampleEntitlementRows(context, subscription) : []),
    ...(hasWriting ? buildSampleWritingRows(context) : []),
    ...(buildExtraRows?.(context) ?? []),
  ];
}
