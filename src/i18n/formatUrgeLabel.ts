import { getTargetGroup, type TargetDetails } from '@midpath/core';
import { i18n } from './i18n';

const URGE_WORD_PATTERN = /\b(urge|craving|thought)s?\b/i;

/** Returns "Suicide urge" for "Suicide", so that a rating cannot be read as an act. */
export function formatUrgeLabel(target: Pick<TargetDetails, 'label' | 'kind'>): string {
  const { label } = target;
  const needsSuffix = getTargetGroup(target) === 'urges' && !URGE_WORD_PATTERN.test(label);
  return needsSuffix ? i18n.t('week:urgeLabel', { label }) : label;
}
