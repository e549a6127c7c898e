import {
  buildRaiseEdits,
  buildRaiseUndoEdits,
  getEntryItemId,
  isLiveRow,
  type RatingRaise,
  type TargetItem,
} from '@midpath/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardDate, useSaveEdits, useToast } from '@/hooks';
import { selectRow, useAppStore, useRowsInRange } from '@/store';

const COLLECTIONS = ['diaryEntries', 'entryTargets'] as const;

export interface CardRatings {
  date: string;
  /** A deleted card is left alone, because an answer would restore it and share it again. */
  isCardDeleted: boolean;
  /** The raises made on this screen that the card still shows. */
  raises: RatingRaise[];
  getRating: (target: TargetItem) => number | null;
  /** Saves `strength` if it exceeds the day's rating. A 0 says nothing about the day's highest, and is not saved. */
  raiseRating: (target: TargetItem, strength: number) => Promise<void>;
  undoRaise: (raise: RatingRaise) => Promise<void>;
}

export function useCardRatings(): CardRatings {
  const { t } = useTranslation('rightNow');
  const store = useAppStore();
  const showToast = useToast();
  const date = useCardDate();
  const saveEdits = useSaveEdits();
  const { rows } = useRowsInRange(COLLECTIONS, { startDate: date, endDate: date });
  const [raisesByTargetId, setRaisesByTargetId] = useState<Record<string, RatingRaise>>({});
  const [entry] = rows.diaryEntries;
  const isCardDeleted = entry !== undefined && !isLiveRow(entry);
  const raises = Object.values(raisesByTargetId).filter(
    (raise) => raise.date === date && raise.rating === getRating(raise.target),
  );

  function getRating({ id }: TargetItem): number | null {
    return selectRow(store.getState(), 'entryTargets', getEntryItemId(date, id))?.rating ?? null;
  }

  async function raiseRating(target: TargetItem, strength: number): Promise<void> {
    const currentRating = getRating(target);
    if (isCardDeleted || strength <= (currentRating ?? 0)) return;
    const earlierRaise = raises.find((raise) => raise.target.id === target.id);
    const previousRating = earlierRaise ? earlierRaise.previousRating : currentRating;
    const raise = { date, target, previousRating, rating: strength };
    setRaisesByTargetId((current) => ({ ...current, [target.id]: raise }));
    await saveEdits(buildRaiseEdits(raise, entry));
  }

  async function undoRaise(raise: RatingRaise): Promise<void> {
    if (await saveEdits(buildRaiseUndoEdits(raise, entry)))
      showToast({ message: t('card.undone') });
  }

  return { date, isCardDeleted, raises, getRating, raiseRating, undoRaise };
}
