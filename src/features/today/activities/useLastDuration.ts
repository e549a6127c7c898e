import { addDays, getEntryItemId, getRangeEndingOn, isLiveRow, listDates } from '@midpath/core';
import { useMemo } from 'react';
import { selectRow, useAppSelector, useRangeLoad } from '@/store';

const COLLECTIONS = ['entryActivities'] as const;
const LOOKBACK_DAY_COUNT = 14;

/** Returns the minutes that were last recorded for `activityId` in the two weeks before `date`, or null. */
export function useLastDuration(date: string, activityId: string): number | null {
  const range = useMemo(() => getRangeEndingOn(addDays(date, -1), LOOKBACK_DAY_COUNT), [date]);
  const datesNewestFirst = useMemo(() => listDates(range).reverse(), [range]);
  useRangeLoad(COLLECTIONS, range);
  return useAppSelector((state) => {
    for (const earlierDate of datesNewestFirst) {
      const row = selectRow(state, 'entryActivities', getEntryItemId(earlierDate, activityId));
      if (row && isLiveRow(row) && row.unit === 'minutes' && row.value !== null) return row.value;
    }
    return null;
  });
}
