import { assembleCards, CARD_COLLECTIONS, type DateRange } from '@midpath/core';
import { shallowEqual } from 'react-redux';
import { selectRowsInRange, useRangeLoad, useRowSelector, type Load } from '@/store';

/** Returns the dates in `range` that have a card. It renders again only when that set changes. */
export function useFilledDates(range: DateRange): Load & { filledDates: string[] } {
  const filledDates = useRowSelector(
    CARD_COLLECTIONS,
    (state) =>
      assembleCards(selectRowsInRange(state, CARD_COLLECTIONS, range)).map(({ date }) => date),
    shallowEqual,
  );
  return { ...useRangeLoad(CARD_COLLECTIONS, range), filledDates };
}
