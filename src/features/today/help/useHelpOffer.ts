import {
  isEqualValue,
  isStrongRating,
  shouldOfferCrisisHelp,
  type EntryTarget,
} from '@midpath/core';
import { useEveningDate } from '@/hooks';
import { selectRow, useRowSelector } from '@/store';
import { findBuiltInTarget } from '@content/cardItems';
import { selectDayRows } from '../selectors';

export type HelpLevel = 'urge' | 'acted' | 'emergency';

type SafetyAnswer = Pick<EntryTarget, 'id' | 'label' | 'rating' | 'acted'>;

interface HelpOffer {
  level: HelpLevel | null;
  /** One key per answer that causes the offer. A new key is a new reason to show it. */
  triggerKeys: string[];
  isCurrentCard: boolean;
}

function getHelpLevel(answers: SafetyAnswer[], isCurrentCard: boolean): HelpLevel | null {
  const actedAnswers = answers.filter(({ acted }) => acted);
  if (isCurrentCard && actedAnswers.some((answer) => findBuiltInTarget(answer)?.id === 'suicide'))
    return 'emergency';
  if (actedAnswers.length > 0) return 'acted';
  return answers.length > 0 ? 'urge' : null;
}

/** Returns the help that the safety-related answers on the card of `date` call for. */
export function useHelpOffer(date: string): HelpOffer {
  const isCurrentCard = date >= useEveningDate();
  const answers = useRowSelector(
    ['diaryEntries', 'entryTargets'],
    (state) => {
      if (selectRow(state, 'diaryEntries', date)?.deletedAt !== null) return [];
      return selectDayRows(state, 'entryTargets', date)
        .filter(shouldOfferCrisisHelp)
        .map(({ targetId, label, rating, acted }) => ({
          id: targetId,
          label,
          rating: isStrongRating(rating) ? rating : null,
          acted: acted === true,
        }));
    },
    isEqualValue,
  );

  return {
    level: getHelpLevel(answers, isCurrentCard),
    triggerKeys: answers.flatMap(({ id, rating, acted }) => [
      ...(rating === null ? [] : [`${id}/${rating}`]),
      ...(acted ? [`${id}/acted`] : []),
    ]),
    isCurrentCard,
  };
}
