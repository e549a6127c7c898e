import { MINUTE_MS } from '@midpath/core';
import { useEffect, useState } from 'react';
import { useResumeAfter, useToday } from '@/hooks';
import { useServices } from '@/services';
import { selectOpenCardDate, useAppStore } from '@/store';

/** A shorter time in the background is an interruption, after which the user continues the same card. */
const MIN_BACKGROUND_DURATION_MS = 10 * MINUTE_MS;

interface SelectedDate {
  selectedDate: string;
  selectDate: (date: string) => void;
}

/**
 * The date that Today shows. It becomes the open card's date at launch, after time in the background
 * and when `reminderTappedAt` changes, but not at midnight while the card is in use.
 */
export function useSelectedDate(reminderTappedAt: number | undefined): SelectedDate {
  const { clock } = useServices();
  const store = useAppStore();
  const today = useToday();
  const [date, setDate] = useState(() => selectOpenCardDate(store.getState(), clock));

  useResumeAfter(MIN_BACKGROUND_DURATION_MS, () =>
    setDate(selectOpenCardDate(store.getState(), clock)),
  );

  useEffect(() => {
    if (reminderTappedAt !== undefined)
      setDate(selectOpenCardDate(store.getState(), clock, { isReminderTap: true }));
  }, [clock, reminderTappedAt, store]);

  // Traveling west can move today to before the selection.
  return { selectedDate: date > today ? today : date, selectDate: setDate };
}
