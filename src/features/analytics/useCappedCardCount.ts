import { addDays, ALL_DATES } from '@midpath/core';
import { useEffect, useState } from 'react';
import { useToday } from '@/hooks';
import { useCardsInRange, useUser, type Load } from '@/store';

const INITIAL_DAY_COUNT = 14;
const EXTENSION_DAY_COUNT = 120;

/** Counts the account's cards up to `limit`. It loads older months only until it has found that many. */
export function useCappedCardCount(limit: number): Load & { cardCount: number } {
  const today = useToday();
  const { createdAt } = useUser();
  const [startDate, setStartDate] = useState(addDays(today, -INITIAL_DAY_COUNT));
  const { cards, status, retry } = useCardsInRange({ ...ALL_DATES, startDate });
  const isLimitReached = cards.length >= limit;
  const shouldExtend = !isLimitReached && status === 'ready' && startDate > ALL_DATES.startDate;

  useEffect(() => {
    if (!shouldExtend) return;
    const earlierDate = addDays(startDate, -EXTENSION_DAY_COUNT);
    // Only backdated cards precede sign-up, so one last step covers every earlier date.
    setStartDate(Date.parse(earlierDate) < createdAt ? ALL_DATES.startDate : earlierDate);
  }, [shouldExtend, startDate, createdAt]);

  if (isLimitReached) return { cardCount: limit, status: 'ready', retry };
  return { cardCount: cards.length, status: shouldExtend ? 'loading' : status, retry };
}
