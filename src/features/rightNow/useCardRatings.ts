import { getEntryItemId, type TargetItem } from '@midpath/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardDate, useSaveAnswer, useToast } from '@/hooks';
import { selectRow, useAppStore, useRowsInRange } from '@/store';

const COLLECTIONS = ['diaryEntries', 'entryTargets'] as const;

export interface RatingRaise {
  date: string;
  target: TargetItem;
  /** The rating before this screen first raised it. */
  previousRating: number | null;
  rating: number;
}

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
  const saveAnswer = useSaveAnswer(date);
  const { rows } = useRowsInRange(COLLECTIONS, { startDate: date, endDate: date });
  const [raisesByTargetId, setRaisesByTargetId] = useState<Record<string, RatingRaise>>({});
  const isCardDeleted = rows.diaryEntries.some(({ deletedAt }) => deletedAt !== null);
  const raises = Object.values(raisesByTargetId).filter(
    (raise) => raise.date === date && raise.rating === getRating(raise.target),
  );

  function getRating({ id }: TargetItem): number | null {
    return selectRow(store.getState(), 'entryTargets', getEntryItemId(date, id))?.rating ?? null;
  }

  function saveRating(target: TargetItem, rating: number | null): Promise<boolean> {
    return saveAnswer({ type: 'target', target, changes: { rating } });
  }

  async function raiseRating(target: TargetItem, strength: number): Promise<void> {
    const currentRating = getRating(target);
    if (isCardDeleted || strength <= (currentRating ?? 0)) return;
    const earlierRaise = raises.find((raise) => raise.target.id === target.id);
    const previousRating = earlierRaise ? earlierRaise.previousRating : currentRating;
    const raise = { date, target, previousRating, rating: strength };
    setRaisesByTargetId((current) => ({ ...current, [target.id]: raise }));
    await saveRating(target, strength);
  }

  async function undoRaise({ target, previousRating }: RatingRaise): Promise<void> {
    if (await saveRating(target, previousRating)) showToast({ message: t('card.undone') });
  }

  return { date, isCardDeleted, raises, getRating, raiseRating, undoRaise };
}
