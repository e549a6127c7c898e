import { sortByOrder } from '@midpath/core';
import { useMemo } from 'react';
import { usePinnedWorksheets } from '@/features/worksheets';
import { useAppSelector, useRows } from '@/store';
import type { CrisisRows } from './crisisCopy';

/** Returns the open account's items and safety plan, or undefined unless this phone has all of them. */
export function useAccountContent(): CrisisRows | undefined {
  const items = useRows('crisisItems');
  const planItems = useRows('safetyPlanItems');
  const isComplete = useAppSelector(
    ({ account }) => account.loadStatus === 'ready' && account.hasConfiguration,
  );
  return useMemo(
    () =>
      isComplete ? { items: sortByOrder(items), planItems: sortByOrder(planItems) } : undefined,
    [isComplete, items, planItems],
  );
}

export function useHasPersonalCrisisContent(): boolean {
  const content = useAccountContent();
  const pinnedEntries = usePinnedWorksheets();
  return [content?.items, content?.planItems, pinnedEntries].some((rows) => rows?.length);
}
