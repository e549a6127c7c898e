import { buildAnswerEdits, type CardAnswer } from '@midpath/core';
import { useCallback } from 'react';
import { useServices } from '@/services';
import { selectRow, useAppStore } from '@/store';
import { useSaveEdits } from './useSaveEdits';

/** Returns a function that saves one answer on the card of `date`. It does not subscribe to the card. */
export function useSaveAnswer(date: string): (answer: CardAnswer) => Promise<boolean> {
  const store = useAppStore();
  const saveEdits = useSaveEdits();
  const { haptics } = useServices();
  return useCallback(
    (answer) => {
      if (answer.type !== 'note') haptics.playFeedback('selection');
      return saveEdits(
        buildAnswerEdits(date, selectRow(store.getState(), 'diaryEntries', date), [answer]),
      );
    },
    [date, haptics, saveEdits, store],
  );
}
