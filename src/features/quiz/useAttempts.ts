import {
  ALL_DATES,
  getRangeEndingOn,
  sortAttemptsNewestFirst,
  type DateRange,
  type QuizAttempt,
} from '@midpath/core';
import { useToday } from '@/hooks';
import { useRowsInRange, type Load } from '@/store';

export const QUIZ_COLLECTIONS = ['quizAttempts'] as const;
const RECENT_DAY_COUNT = 365;

interface Attempts extends Load {
  /** Newest first. */
  attempts: QuizAttempt[];
  range: DateRange;
}

/** Returns the attempts of the last year, or all of them. */
export function useAttempts(scope: 'recent' | 'all'): Attempts {
  const recentRange = getRangeEndingOn(useToday(), RECENT_DAY_COUNT);
  const range = scope === 'all' ? ALL_DATES : recentRange;
  const { rows, ...load } = useRowsInRange(QUIZ_COLLECTIONS, range);
  return { ...load, attempts: sortAttemptsNewestFirst(rows.quizAttempts), range };
}
