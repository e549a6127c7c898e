import { ALL_DATES, ENTRY_COLLECTIONS, isLiveRow, type ShareScope } from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '@/hooks';
import { useRowsInRange, type Load } from '@/store';

const COLLECTIONS = ['diaryEntries', 'journalEntries', 'assessmentResponses'] as const;

/** Counts the entries that `scopes` cover from `startDate` on, as phrases such as "3 existing journal entries". */
export function useExistingEntries(
  scopes: readonly ShareScope[],
  startDate: string,
): Load & { counts: string[] } {
  const { t } = useTranslation('sharing');
  const { rows, ...load } = useRowsInRange(COLLECTIONS, { ...ALL_DATES, startDate });
  useRefresh(COLLECTIONS);
  const counts = COLLECTIONS.flatMap((collection) => {
    const isShared = scopes.some((scope) => ENTRY_COLLECTIONS[scope] === collection);
    const count = rows[collection].filter(isLiveRow).length;
    return isShared && count > 0 ? t(`existing.${collection}`, { count }) : [];
  });
  return { ...load, counts };
}
