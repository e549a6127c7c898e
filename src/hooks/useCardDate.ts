import { getEveningDate } from '@midpath/core';
import { useServices } from '@/services';
import { selectOpenCardDate, useAppSelector } from '@/store';
import { useClockValue, useToday } from './useClockValue';

/** Returns yesterday's date until 04:00, and today's from then on. */
export function useEveningDate(): string {
  const { clock } = useServices();
  return useClockValue(() => getEveningDate(clock.getNow(), clock.getTimeZone()));
}

/** Returns the date of the card that an answer given now belongs to. */
export function useCardDate(): string {
  const { clock } = useServices();
  const today = useToday();
  const isAfterMidnight = useEveningDate() !== today;
  // The selector runs on every dispatch, so it formats no date while only today is possible.
  return useAppSelector((state) => (isAfterMidnight ? selectOpenCardDate(state, clock) : today));
}
