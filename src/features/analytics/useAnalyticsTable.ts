import { ALL_DATES, getRangeEndingOn, listDates, type CardTable } from '@midpath/core';
import { useMemo } from 'react';
import { useConfigurationRows, useToday } from '@/hooks';
import { buildDisplayTable, useCardsInRange, useUser, type Load } from '@/store';
import { RANGE_DAY_COUNTS, type AnalyticsRange } from './ranges';

/** `table` is null until all of `range` has loaded. */
export function useAnalyticsTable(range: AnalyticsRange): Load & { table: CardTable | null } {
  const today = useToday();
  const { treatmentStartDate } = useUser();
  const configuration = useConfigurationRows();
  const knownStartDate =
    range === 'treatment'
      ? treatmentStartDate
      : getRangeEndingOn(today, RANGE_DAY_COUNTS[range]).startDate;
  const { cards, ...load } = useCardsInRange({
    startDate: knownStartDate ?? ALL_DATES.startDate,
    endDate: today,
  });
  const isReady = load.status === 'ready';

  const table = useMemo(() => {
    if (!isReady) return null;
    const startDate = knownStartDate ?? cards.find(({ entry }) => !entry.isImported)?.date ?? today;
    // After travel to the west, a start date that was set as "today" can be tomorrow.
    const dates = startDate > today ? [today] : listDates({ startDate, endDate: today });
    // A safety-related target has a series even if it is unanswered, so that blanks cannot read as safe.
    const targets = configuration.targets.filter(
      (target) => target.active && target.isSafetyRelated,
    );
    return buildDisplayTable(cards, dates, configuration, { targets, skills: [], activities: [] });
  }, [isReady, knownStartDate, cards, today, configuration]);
  return { ...load, table };
}
