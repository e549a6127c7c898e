import { getMonth, type DatedCollection, type DateRange } from '@midpath/core';
import { useEffect, useState } from 'react';
import { useAccount, useAppSelector } from '@/store';
import { listStoredPartitions } from '@/sync';

/**
 * True if this phone can have rows of `collection` from before `range`. It loads none of them. The
 * sign-up date cannot answer this, because imported and backdated rows precede it.
 */
export function useMayHaveEarlierRows(collection: DatedCollection, range: DateRange): boolean {
  const { storage } = useAccount();
  const startMonth = getMonth(range.startDate);
  // A new phone is checked again as its history arrives.
  const restoredFromDate = useAppSelector((state) => state.account.restoredFromDates[collection]);
  const [mayHaveRows, setMayHaveRows] = useState(false);

  useEffect(() => {
    listStoredPartitions(storage, collection).then(
      (partitions) => setMayHaveRows(partitions.some((partition) => partition <= startMonth)),
      () => setMayHaveRows(true),
    );
  }, [storage, collection, startMonth, restoredFromDate]);

  return mayHaveRows;
}
