import {
  addDays,
  buildEmptyEntryFields,
  buildEmptySkillFields,
  createSeededRandom,
  DAY_MS,
  getEntryItemId,
  type ActivityItem,
  type SkillItem,
  type TargetItem,
} from '@midpath/core';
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

/** One note per mood. */
const SAMPLE_NOTES = [
  'Couldn’t get out of bed until the afternoon. Filling this in is the one thing I did.',
  'Argument at home. I wanted to disappear, and I used STOP instead of sending the message.',
  'Slept badly and everything felt louder than it was.',
  'Ordinary day. Noticed the shame after the meeting and checked the facts.',
  'Went to the dinner I wanted to cancel. Glad I did.',
  'Long walk in the sun. Felt like myself.',
];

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

function roundToRating(value: number): number {
  return Math.min(5, Math.max(0, Math.round(value)));
}

/** Builds a plausible card: urges rise on low days, and the second skill and time-based activities follow mood. */
export function buildSampleCardRows(
  context: SeedContext,
  items: CardItems,
  daysAgo: number,
): SeedRow[] {
  const date = addDays(context.today, -daysAgo);
  const dayContext = { ...context, now: context.now - daysAgo * DAY_MS };
  const random = createSeededRandom(`card-${daysAgo}`);
  const mood = roundToRating(
    3 - Math.min(daysAgo, 90) / 110 + 0.7 * Math.sin(daysAgo / 2.3) + (random() - 0.5) * 2.6,
  );
  const note = random() < 0.35 ? (SAMPLE_NOTES[mood] ?? null) : null;
  const rows = [
    buildSeedRow(dayContext, 'diaryEntries', date, { ...buildEmptyEntryFields(date), mood, note }),
  ];

  for (const { id, ...details } of items.targets) {
    const rating = roundToRating(
      (details.isSafetyRelated ? 4.2 : 5) - mood + (random() - 0.5) * 2.4,
    );
    const acted = details.kind === 'behaviour' ? rating >= 4 && random() < 0.6 : null;
    rows.push(
      buildSeedRow(dayContext, 'entryTargets', getEntryItemId(date, id), {
        ...details,
        entryId: date,
        date,
        targetId: id,
        rating,
        acted,
      }),
    );
  }
  items.skills.forEach((skill, index) => {
    if (random() >= (index === 1 ? (mood - 1) / 3.5 : 0.25 + 0.4 / (index + 1))) return;
    const rating = [2, 3, 4, 5, 5, 5, 6, 7][Math.floor(random() * 8)] ?? null;
    rows.push(
      buildSeedRow(dayContext, 'entrySkills', getEntryItemId(date, skill.id), {
        ...buildEmptySkillFields(date, skill),
        rating,
      }),
    );
  });
  for (const { id, ...details } of items.activities) {
    if (random() < 0.2) continue;
    const value = details.unit === 'toggle' ? 1 : 5 * Math.round(mood * 1.2 + random() * 5);
    rows.push(
      buildSeedRow(dayContext, 'entryActivities', getEntryItemId(date, id), {
        ...details,
        entryId: date,
        date,
        activityId: id,
        value,
      }),
    );
  }
  return rows;
}
