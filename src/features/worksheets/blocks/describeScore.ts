import type { ScoreBlock } from '@midpath/core';
import { i18n } from '@/i18n';

/** Returns the count and the recommendation of a score, or what is still needed for one. */
export function describeScore({ band, yesCount, answeredCount, questionCount }: ScoreBlock): {
  count: string;
  title: string;
  text: string;
} {
  return {
    count: i18n.t('worksheets:result.score', { yesCount, questionCount }),
    title: band?.title ?? i18n.t('worksheets:result.scoreIncomplete'),
    text: band?.text ?? i18n.t('worksheets:result.scoreProgress', { answeredCount, questionCount }),
  };
}
