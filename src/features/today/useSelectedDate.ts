import { getLocalDate, MINUTE_MS } from '@midpath/core';
import { useRef, useState } from 'react';
import { useLifecycle, useToday } from '@/hooks';
import { useServices } from '@/services';

/** A shorter absence is an interruption, after which the user carries on with the same card. */
const MIN_ABSENCE_MS = 10 * MINUTE_MS;

interface SelectedDate {
  today: string;
  selectedDate: string;
  selectDate: (date: string) => void;
}

/**
 * The date that Today shows. It advances when the app returns to the foreground on a later day,
 * but not at midnight while someone is filling in the card.
 */
export function useSelectedDate(): SelectedDate {
  const { clock } = useServices();
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const leftForegroundAt = useRef<number>(null);

  useLifecycle((state) => {
    const now = clock.getNow();
    if (state !== 'active') {
      leftForegroundAt.current ??= now;
      return;
    }
    const absenceMs = Math.abs(now - (leftForegroundAt.current ?? 0));
    leftForegroundAt.current = null;
    const currentDate = getLocalDate(new Date(now), clock.getTimeZone());
    if (currentDate !== selection.selectedOn && absenceMs >= MIN_ABSENCE_MS)
      setSelection({ date: currentDate, selectedOn: currentDate });
  });

  return {
    today,
    // Travelling west can move today to before the selection.
    selectedDate: selection.date > today ? today : selection.date,
    selectDate: (date) => setSelection({ date, selectedOn: today }),
  };
}
