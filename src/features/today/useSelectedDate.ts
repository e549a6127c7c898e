import { getLocalDate } from '@midpath/core';
import { useState } from 'react';
import { useLifecycle, useToday } from '@/hooks';
import { useServices } from '@/services';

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

  useLifecycle((state) => {
    const currentDate = getLocalDate(new Date(clock.getNow()), clock.getTimeZone());
    if (state === 'active' && currentDate !== selection.selectedOn)
      setSelection({ date: currentDate, selectedOn: currentDate });
  });

  return {
    today,
    // Travelling west can move today to before the selection.
    selectedDate: selection.date > today ? today : selection.date,
    selectDate: (date) => setSelection({ date, selectedOn: today }),
  };
}
