import { sortByOrder } from '@midpath/core';
import { useMemo } from 'react';
import { useAppSelector, useRows } from '@/store';
import type { PersonalContent } from './crisisCopy';

/** Returns the open account's items and safety plan, or undefined unless this phone has all of them. */
export function useAccountContent(): PersonalContent | undefined {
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
  return content !== undefined && content.items.length + content.planItems.length > 0;
}
