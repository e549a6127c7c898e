import { countRestoreDaysLeft, type CrisisItem, type SafetyPlanItem } from '@midpath/core';
import { shallowEqual } from 'react-redux';
import { useAccount, useAppSelector } from '@/store';
import { listUndatedRows } from '@/sync';

/** Returns the deleted plan lines and items that can still be restored, latest deletion first. */
export function useRemovedRows(): (SafetyPlanItem | CrisisItem)[] {
  const now = useAccount().getServerNow();
  return useAppSelector(
    ({ account }) =>
      [...listUndatedRows(account, 'safetyPlanItems'), ...listUndatedRows(account, 'crisisItems')]
        .filter((row) => countRestoreDaysLeft(row, now) > 0)
        .sort((left, right) => Number(right.deletedAt) - Number(left.deletedAt)),
    shallowEqual,
  );
}
