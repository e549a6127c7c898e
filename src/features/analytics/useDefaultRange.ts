import { countDaysBetween, getRangeEndingOn } from '@midpath/core';
import { useSignUpDate, useToday } from '@/hooks';
import { useRowsInRange } from '@/store';
import { RANGE_DAY_COUNTS, type AnalyticsRange } from './ranges';

const COLLECTIONS = ['diaryEntries'] as const;
const NEW_ACCOUNT_DAY_COUNT = 14;

/** Most of a new account's month is blank, so it opens on the week, unless it has imported or backdated cards. */
export function useDefaultRange(): AnalyticsRange {
  const today = useToday();
  const signUpDate = useSignUpDate();
  const isNewAccount = countDaysBetween(signUpDate, today) < NEW_ACCOUNT_DAY_COUNT;
  const range = getRangeEndingOn(today, isNewAccount ? RANGE_DAY_COUNTS.month : 1);
  const { rows } = useRowsInRange(COLLECTIONS, range);
  if (!isNewAccount) return 'month';
  return rows.diaryEntries.some(({ date }) => date < signUpDate) ? 'month' : 'week';
}
