import { getRangeEndingOn, sortAttemptsNewestFirst, type QuizAttempt } from '@midpath/core';
import { useToday } from '@/hooks';
import { useRowsInRange, type Load } from '@/store';

const QUIZ_COLLECTIONS = ['quizAttempts'] as const;
const RECENT_DAY_COUNT = 365;

/** Returns the last year's attempts, newest first, or none until all of them have loaded. */
export function useRecentAttempts(): Load & { attempts: QuizAttempt[] } {
  const range = getRangeEndingOn(useToday(), RECENT_DAY_COUNT);
  const { rows, ...load } = useRowsInRange(QUIZ_COLLECTIONS, range);
  const attempts = load.status === 'ready' ? sortAttemptsNewestFirst(rows.quizAttempts) : [];
  return { ...load, attempts };
}
