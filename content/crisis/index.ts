import type { BuiltInCrisisItem, CrisisLine, CrisisGuideId } from '@midpath/core';
import items from './items.json';
import lines from './lines.json';

// A test validates the files against their schemas, so the app does not at launch.
export const BUILT_IN_CRISIS_ITEMS = items as BuiltInCrisisItem[];
export const CRISIS_LINES: CrisisLine[] = lines;

export function getCrisisGuide(guideId: CrisisGuideId): BuiltInCrisisItem {
  const guide = BUILT_IN_CRISIS_ITEMS.find(({ id }) => id === guideId);
  if (!guide) throw new RangeError(`no built-in crisis item has guideId=${guideId}`);
  return guide;
}

export function listSkillGuides(skillId: string): BuiltInCrisisItem[] {
  return BUILT_IN_CRISIS_ITEMS.filter((guide) => guide.skillId === skillId);
}
