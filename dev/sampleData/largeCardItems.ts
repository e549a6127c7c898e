import { SKILL_MODULES, type SkillModule } from '@midpath/core';
import type { CardItems } from './sampleCards';

/** With the 56 characters of `text`, the label has the maximum length of 60. */
function buildLongestLabel(index: number, text: string): string {
  return `${String(index + 1).padStart(2, '0')}. ${text}`;
}

/** 30 skills, 10 targets and 10 activities. Every skill's name has the maximum length. */
export const LARGE_CARD_ITEMS: CardItems = {
  skills: Array.from({ length: 30 }, (_, index) => ({
    id: `skill-${index}`,
    name: buildLongestLabel(index, 'Mindfulness of Current Emotions on the way home on a bus'),
    module: SKILL_MODULES[index % SKILL_MODULES.length] as SkillModule,
  })),
  targets: Array.from({ length: 10 }, (_, index) => ({
    id: `target-${index}`,
    label:
      index % 3 === 0
        ? buildLongestLabel(index, 'Sending long messages late at night when I feel left out')
        : `Target ${index + 1}`,
    kind: index % 3 === 0 ? 'behaviour' : 'urge',
    isSafetyRelated: index === 1,
    isTherapyInterfering: false,
  })),
  activities: Array.from({ length: 10 }, (_, index) => ({
    id: `activity-${index}`,
    label: `Activity ${index + 1}`,
    unit: index % 2 === 0 ? 'minutes' : 'toggle',
    displayUnit: null,
  })),
};
