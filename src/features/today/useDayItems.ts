import { isEqualValue, type CollectionName, type DayItem } from '@midpath/core';
import { useEffect, useState } from 'react';
import { useRowSelector, type RootState } from '@/store';

/** An inactive item whose answer is cleared stays listed until the card closes, so that it can be answered again. */
export function useDayItems<Item extends { id: string }>(
  collections: readonly CollectionName[],
  selectItems: (state: RootState, date: string) => DayItem<Item>[],
  date: string,
): DayItem<Item>[] {
  const dayItems = useRowSelector(collections, (state) => selectItems(state, date), isEqualValue);
  const [answeredIds] = useState(() => new Set<string>());
  useEffect(() => {
    for (const { item, status } of dayItems) {
      if (status === 'answered') answeredIds.add(item.id);
    }
  }, [answeredIds, dayItems]);
  return dayItems.filter(({ item, status }) => status !== 'cleared' || answeredIds.has(item.id));
}
