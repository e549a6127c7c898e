import { buildNewUserFields, DAY_MS, getWeekday } from '@midpath/core';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildRecentCardRows } from './cardRows';
import { buildSampleWorksheetRows } from './sampleWorksheetRows';

/** Four days of the standard card: drinking, self-harm, a suicide urge with an urge to quit, and no card. */
export const HARD_DAYS = [
  { mood: 1, targets: { 'alcohol-or-drugs': { rating: 5, acted: true, count: 3 } } },
  { mood: 1, targets: { 'self-harm': { rating: 4, acted: true } } },
  {
    mood: 0,
    targets: { suicide: { rating: 5, acted: false }, 'quit-therapy': { rating: 4 } },
    skills: { tipp: { rating: 5 } },
  },
  null,
];

/** By default the user signed up 30 days ago. */
export function buildUserRow(context, fields) {
  return buildSeedRow(context, 'users', context.uid, {
    ...buildNewUserFields(context.uid),
    createdAt: context.now - 30 * DAY_MS,
    onboardingDone: true,
    ...fields,
  });
}

export function buildTopicRow(context, text) {
  return buildSeedRow(context, 'sessionTopics', 'topic', {
    text,
    sourceDate: null,
    journalEntryId: null,
  });
}

/** The `SampleAccountOptions` of a subscriber whose session, after `HARD_DAYS`, is today. */
export const THERAPY_DAY_ACCOUNT = {
  cardItems: STANDARD_CARD_ITEMS,
  historyDayCount: 15,
  subscription: 'active',
  buildExtraRows: (context) => [
    buildUserRow(context, { displayName: 'Sample Client', therapyDay: getWeekday(context.today) }),
    buildTopicRow(context, 'Sunday evenings'),
    ...buildRecentCardRows(context, HARD_DAYS),
    ...buildSampleWorksheetRows(context),
  ],
};
