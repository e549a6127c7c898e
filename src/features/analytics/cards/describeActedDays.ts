import type { TargetAnalytics } from '@midpath/core';
import { i18n } from '@/i18n';

/** Returns null for a target that has no "acted" question. Unanswered days never count as "didn't act". */
export function describeActedDays(target: TargetAnalytics): string | null {
  const { kind, actedDayCount, actedAnswerCount: count, actedTotal: total } = target;
  if (count === 0) return kind === 'behaviour' ? i18n.t('analytics:targets.unstated') : null;
  const days = i18n.t('analytics:targets.actedDays', { actedDayCount, count });
  return total === null || total === 1
    ? days
    : i18n.t('analytics:targets.actedTotal', { days, total });
}
