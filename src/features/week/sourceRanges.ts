import { getHomeworkRange, getPreviousWeekRange, type DateRange } from '@midpath/core';

export const HOMEWORK_COLLECTIONS = ['homeworkItems'] as const;

/** Returns the dates of the rows that the agendas of `range` read. */
export function getSourceRanges(range: DateRange): Record<'cards' | 'homework', DateRange> {
  return {
    cards: { ...range, startDate: getPreviousWeekRange(range).startDate },
    homework: { ...range, startDate: getHomeworkRange(range.startDate).startDate },
  };
}
