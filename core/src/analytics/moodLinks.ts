import { getActivityKey, getSkillKey } from '../week/cardTable';
import type { Analytics } from './computeAnalytics';
import { MIN_LINKED_SKILL_USE_COUNT, type MoodCorrelation } from './moodCorrelation';

export interface MoodLink {
  key: string;
  label: string;
  isSkill: boolean;
  correlation: MoodCorrelation | null;
}

function getStrength({ correlation }: MoodLink): number {
  return correlation ? Math.abs(correlation.coefficient) : -1;
}

/** Returns the correlations to show, strongest first. */
export function listMoodLinks({
  skills,
  activities,
}: Pick<Analytics, 'skills' | 'activities'>): MoodLink[] {
  return [
    ...skills
      .filter(({ usedDayCount }) => usedDayCount >= MIN_LINKED_SKILL_USE_COUNT)
      .map((skill) => ({ ...skill, key: getSkillKey(skill), isSkill: true })),
    ...activities.map((activity) => ({
      ...activity,
      key: getActivityKey(activity),
      isSkill: false,
    })),
  ].sort((left, right) => getStrength(right) - getStrength(left));
}
