import { getHomeworkRange, type HomeworkItem } from '@midpath/core';
import { useRowsInRange, type Load } from '@/store';
import { useToday } from './useClockValue';

const COLLECTIONS = ['homeworkItems'] as const;

/** Loads the homework of recent months, completed and soft-deleted items included. */
export function useHomework(): Load & { items: HomeworkItem[] } {
  const { rows, ...load } = useRowsInRange(COLLECTIONS, getHomeworkRange(useToday()));
  return { ...load, items: rows.homeworkItems };
}
