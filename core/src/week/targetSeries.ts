import { getTargetGroup } from '../card/targetGroups';
import type { CardTable, TargetSeries } from './cardTable';

export function listUrgeSeries({ targets }: CardTable): TargetSeries[] {
  return targets.filter((target) => getTargetGroup(target) === 'urges');
}

/** Returns the sum of the counts, or null unless every day acted on has one. */
export function computeActedTotal({ acted, counts }: TargetSeries): number | null {
  const dayCounts = counts.filter((_, dayIndex) => acted[dayIndex]);
  if (dayCounts.length === 0 || !dayCounts.every((count) => count !== null)) return null;
  return dayCounts.reduce((sum, count) => sum + count, 0);
}
