import {
  pickActivityDetails,
  pickTargetDetails,
  type ActivityItem,
  type SkillItem,
  type TargetItem,
} from '@midpath/core';
import { BUILT_IN_ACTIVITIES, BUILT_IN_TARGETS } from '@content/cardItems';
import { BUILT_IN_SKILLS } from '@content/skills';
import { buildSeedRow, type SeedContext, type SeedRow } from './seedRow';

export interface CardItems {
  targets: TargetItem[];
  skills: SkillItem[];
  activities: ActivityItem[];
}

export const SAMPLE_CARD_ITEMS: CardItems = {
  targets: [
    {
      id: 'self-harm',
      label: 'Self-harm',
      kind: 'behaviour',
      isSafetyRelated: true,
      isTherapyInterfering: false,
    },
    {
      id: 'shame',
      label: 'Shame',
      kind: 'feeling',
      isSafetyRelated: false,
      isTherapyInterfering: false,
    },
  ],
  skills: [
    { id: 'wise-mind', name: 'Wise Mind', module: 'mindfulness' },
    { id: 'opposite-action', name: 'Opposite Action', module: 'emotionRegulation' },
    { id: 'stop', name: 'STOP', module: 'distressTolerance' },
    { id: 'check-the-facts', name: 'Check the Facts', module: 'emotionRegulation' },
    { id: 'dear-man', name: 'DEAR MAN', module: 'interpersonalEffectiveness' },
    { id: 'self-soothe', name: 'Self-Soothe', module: 'distressTolerance' },
  ],
  activities: [
    { id: 'medication', label: 'Took medication', unit: 'toggle', displayUnit: null },
    { id: 'walk', label: 'Walk', unit: 'minutes', displayUnit: null },
  ],
};

/** In the order of how often the sample history uses them. */
const STANDARD_SKILL_IDS = [
  ...SAMPLE_CARD_ITEMS.skills.map(({ id }) => id),
  'tipp',
  'radical-acceptance',
  'observe',
  'describe',
  'participate',
  'non-judgementally',
  'accepts',
  'pros-and-cons',
  'please',
  'build-mastery',
  'cope-ahead',
  'give',
  'fast',
  'self-validation',
];

/** The standard card with 20 skills, as a client in a full program has it. */
export const STANDARD_CARD_ITEMS: CardItems = {
  targets: BUILT_IN_TARGETS.filter(({ isStandard }) => isStandard).map((target) => ({
    ...pickTargetDetails(target),
    id: target.id,
  })),
  skills: STANDARD_SKILL_IDS.flatMap((skillId) =>
    BUILT_IN_SKILLS.filter(({ id }) => id === skillId),
  ).map(({ id, name, module }) => ({ id, name, module })),
  activities: BUILT_IN_ACTIVITIES.filter(({ isStandard }) => isStandard).map((activity) => ({
    ...pickActivityDetails(activity),
    id: activity.id,
  })),
};

export function buildCardConfigurationRows(context: SeedContext, items: CardItems): SeedRow[] {
  return [
    ...items.targets.map(({ id, ...details }, order) =>
      buildSeedRow(context, 'targets', id, { ...details, active: true, order }),
    ),
    ...items.skills.map(({ id }, order) =>
      buildSeedRow(context, 'cardSkills', id, { skillId: id, active: true, order }),
    ),
    ...items.activities.map(({ id, ...details }, order) =>
      buildSeedRow(context, 'activities', id, { ...details, active: true, order }),
    ),
  ];
}
