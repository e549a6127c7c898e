import { buildAnswerEdits, buildCardRestoreEdits, type CardAnswer } from '@midpath/core';
import { useCallback } from 'react';
import { useServices } from '@/services';
import { selectDeletedCard, selectRow, useAppStore } from '@/store';
import { useSaveEdits } from './useSaveEdits';

/**
 * Returns a function that saves answers on the card of `date`, restoring the card if it is deleted.
 * It does not subscribe to the card.
 */
export function useSaveAnswer(date: string): (...answers: CardAnswer[]) => Promise<boolean> {
  const store = useAppStore();
  const saveEdits = useSaveEdits();
  const { haptics } = useServices();
  return useCallback(
    (...answers) => {
      if (answers.some(({ type }) => type !== 'note')) haptics.playFeedback('selection');
      const state = store.getState();
      const entry = selectRow(state, 'diaryEntries', date);
      const deletedCard = entry?.deletedAt ? selectDeletedCard(state, date) : undefined;
      return saveEdits([
        ...(deletedCard ? buildCardRestoreEdits(deletedCard) : []),
        ...buildAnswerEdits(date, entry, answers),
      ]);
    },
    [date, haptics, saveEdits, store],
  );
}
