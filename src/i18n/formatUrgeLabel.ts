import { getTargetGroup, type TargetDetails } from '@midpath/core';
import { i18n } from './i18n';

const URGE_WORD_PATTERN = /\b(urge|craving|thought)s?\b/i;
const VERB_PATTERN = /^(quit|skip|stop|leave) /i;

/** Returns "Suicide urge" or "Urge to quit therapy", so that a rating cannot be read as an act. */
export function formatUrgeLabel(target: Pick<TargetDetails, 'label' | 'kind'>): string {
  const { label } = target;
  if (getTargetGroup(target) !== 'urges' || URGE_WORD_PATTERN.test(label)) return label;
  if (!VERB_PATTERN.test(label)) return i18n.t('week:urgeLabel', { label });
  return i18n.t('week:verbUrgeLabel', {
    action: label.replace(VERB_PATTERN, (verb) => verb.toLowerCase()),
  });
}
