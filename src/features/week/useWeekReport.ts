import { listDates, type DateRange } from '@midpath/core';
import { useMemo } from 'react';
import { useConfigurationRows, useSignUpDate } from '@/hooks';
import { combineLoads, useCardsInRange, useRowsInRange, type Load } from '@/store';
import { buildWeekReport, type WeekReport } from './buildWeekReport';
import { getSourceRanges, HOMEWORK_COLLECTIONS } from './sourceRanges';

/** `report` is null until every row that it reads has loaded. */
export function useWeekReport(
  { startDate, endDate }: DateRange,
  today: string,
): Load & { report: WeekReport | null } {
  const ranges = getSourceRanges({ startDate, endDate });
  const { cards, ...cardLoad } = useCardsInRange(ranges.cards);
  const { rows, ...homeworkLoad } = useRowsInRange(HOMEWORK_COLLECTIONS, ranges.homework);
  const configuration = useConfigurationRows();
  const signUpDate = useSignUpDate();
  const load = combineLoads(cardLoad, homeworkLoad);
  const isReady = load.status === 'ready';
  const report = useMemo(() => {
    if (!isReady) return null;
    return buildWeekReport(listDates({ startDate, endDate }), {
      ...rows,
      cards,
      configuration,
      today,
      signUpDate,
    });
  }, [isReady, startDate, endDate, rows, cards, configuration, today, signUpDate]);
  return { ...load, report };
}
