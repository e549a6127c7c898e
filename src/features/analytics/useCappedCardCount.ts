import { addDays, ALL_DATES } from '@midpath/core';
import { useEffect, useState } from 'react';
import { useToday } from '@/hooks';
import { useCardsInRange, useUser, type Load } from '@/store';

const EXTENSION_DAY_COUNT = 120;

/**
 * Counts the account's cards up to `limit`. It waits for `knownCount`, a lower bound, and then loads
 * older months only until it has found enough.
 */
export function useCappedCardCount(
  limit: number,
  knownCount: number | undefined,
): Load & { cardCount: number } {
  const today = useToday();
  const { createdAt } = useUser();
  const [startDate, setStartDate] = useState(today);
  const { cards, status, retry } = useCardsInRange({ startDate, endDate: today });
  const isLimitReached = Math.max(knownCount ?? 0, cards.length) >= limit;
  const shouldExtend =
    knownCount !== undefined &&
    !isLimitReached &&
    status === 'ready' &&
    startDate > ALL_DATES.startDate;

  useEffect(() => {
    if (!shouldExtend) return;
    const earlierDate = addDays(startDate, -EXTENSION_DAY_COUNT);
    // Only backdated cards precede sign-up, so one last step covers every earlier date.
    setStartDate(Date.parse(earlierDate) < createdAt ? ALL_DATES.startDate : earlierDate);
  }, [shouldExtend, startDate, createdAt]);

  if (isLimitReached) return { cardCount: limit, status: 'ready', retry };
  return { cardCount: cards.length, status: shouldExtend ? 'loading' : status, retry };
}
