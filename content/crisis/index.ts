import type { BuiltInCrisisItem, CrisisLine, CrisisSkillId } from '@midpath/core';
import items from './items.json';
import lines from './lines.json';

// A test validates the files against their schemas, so the app does not at launch.
export const BUILT_IN_CRISIS_ITEMS = items as BuiltInCrisisItem[];
export const CRISIS_LINES: CrisisLine[] = lines;

export function getCrisisSkill(skillId: CrisisSkillId): BuiltInCrisisItem {
  const skill = BUILT_IN_CRISIS_ITEMS.find(({ id }) => id === skillId);
  if (!skill) throw new RangeError(`no built-in crisis item has skillId=${skillId}`);
  return skill;
}
