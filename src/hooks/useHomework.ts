import { ALL_DATES, getHomeworkRange, type HomeworkItem } from '@midpath/core';
import { useRowsInRange, type Load } from '@/store';
import { useToday } from './useClockValue';

const COLLECTIONS = ['homeworkItems'] as const;

/** `items` includes completed and soft-deleted ones. */
type HomeworkLoad = Load & { items: HomeworkItem[] };

/** Loads only the homework of recent months, so that launch does not slow with the years. */
export function useRecentHomework(): HomeworkLoad {
  const { rows, ...load } = useRowsInRange(COLLECTIONS, getHomeworkRange(useToday()));
  return { ...load, items: rows.homeworkItems };
}

/** Loads all homework. It returns the recent items while the older ones are read or restored. */
export function useHomework(): HomeworkLoad {
  const recentHomework = useRecentHomework();
  const { rows, ...load } = useRowsInRange(COLLECTIONS, ALL_DATES);
  const isPending = load.status === 'loading' || load.status === 'restoring';
  return isPending ? recentHomework : { ...load, items: rows.homeworkItems };
}
