import type { SampleAccountOptions } from './sampleData/sampleAccount';
import { STANDARD_CARD_ITEMS } from './sampleData/sampleCards';
import { buildSamplePracticeRows } from './sampleData/sampleWorksheets';

export const TEST_LOGINS = {
  new: { isOnboarded: false },
  free: { historyDayCount: 5 },
  subscriber: {
    cardItems: STANDARD_CARD_ITEMS,
    historyDayCount: 365,
    subscription: 'active',
    hasWriting: true,
    buildExtraRows: buildSamplePracticeRows,
  },
  expired: { historyDayCount: 90, subscription: 'expired', hasWriting: true },
} satisfies Record<string, SampleAccountOptions>;

export type TestLoginName = keyof typeof TEST_LOGINS;

/** These accounts keep their data between sign-ins. The `new` login gets a fresh uid each time. */
export const TEST_LOGIN_UIDS: Partial<Record<TestLoginName, string>> = {
  free: '00000000-0000-4000-8000-000000000001',
  subscriber: '00000000-0000-4000-8000-000000000002',
  expired: '00000000-0000-4000-8000-000000000003',
};
