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
import type { CardItems } from './sampleCards';
import { buildSeedRow, type SeedContext, type SeedRow } from './seedRow';

interface SampleDay {
  context: SeedContext;
  date: string;
  mood: number;
  random: () => number;
}

/** One note per mood. */
const SAMPLE_NOTES = [
  'Couldn’t get out of bed until the afternoon. Filling this in is the one thing I did.',
  'Argument at home. I wanted to disappear, and I used STOP instead of sending the message.',
  'Slept badly and everything felt louder than it was.',
  'Ordinary day. Noticed the shame after the meeting and checked the facts.',
  'Went to the dinner I wanted to cancel. Glad I did.',
  'Long walk in the sun. Felt like myself.',
];

/** Periods of lower mood. Each is deepest at `daysAgo`, and fades over `radiusDays` on both sides. */
const SETBACKS = [
  { daysAgo: 58, radiusDays: 12, moodDrop: 1.5 },
  { daysAgo: 170, radiusDays: 20, moodDrop: 1.5 },
  { daysAgo: 275, radiusDays: 12, moodDrop: 1 },
];

/** A target's typical rating at mood 0. Any other target's is 5. */
const PEAK_RATINGS: Record<string, number> = {
  suicide: 3.2,
  'self-harm': 4.2,
  'quit-therapy': 3,
  'alcohol-or-drugs': 4.4,
  fear: 4.6,
  anger: 4.2,
  guilt: 3.8,
};

function roundToRating(value: number): number {
  return Math.min(5, Math.max(0, Math.round(value)));
}

/** Rises over a year, with a fortnightly cycle and the `SETBACKS`. */
function computeTypicalMood(daysAgo: number): number {
  const moodDrops = SETBACKS.map(
    (setback) => setback.moodDrop * (1 - Math.abs(daysAgo - setback.daysAgo) / setback.radiusDays),
  );
  return (
    3 - Math.min(daysAgo, 365) / 240 + 0.7 * Math.sin(daysAgo / 2.3) - Math.max(0, ...moodDrops)
  );
}

function buildTargetRow({ context, date, mood, random }: SampleDay, target: TargetItem): SeedRow {
  const { id, ...details } = target;
  const typicalRating = id === 'joy' ? mood - 0.5 : (PEAK_RATINGS[id] ?? 5) - mood;
  const rating = roundToRating(typicalRating + (random() - 0.5) * 2.4);
  const isDrinking = id === 'alcohol-or-drugs';
  const acted =
    details.kind === 'behaviour'
      ? id !== 'suicide' && rating >= (isDrinking ? 3 : 4) && random() < 0.4
      : null;
  return buildSeedRow(context, 'entryTargets', getEntryItemId(date, id), {
    ...details,
    entryId: date,
    date,
    targetId: id,
    rating,
    acted,
    count: acted && isDrinking ? 2 + Math.floor(random() * 4) : null,
  });
}

/** The second skill follows mood. The others are rated less often the higher their `index`. */
function computeSkillProbability(index: number, mood: number): number {
  if (index === 1) return (mood - 1) / 3.5;
  return (index < 7 ? 0.25 : 0.05) + 0.4 / (index + 1);
}

function buildSkillRow({ context, date, random }: SampleDay, skill: SkillItem): SeedRow {
  return buildSeedRow(context, 'entrySkills', getEntryItemId(date, skill.id), {
    ...buildEmptySkillFields(date, skill),
    rating: [2, 3, 4, 5, 5, 5, 6, 7][Math.floor(random() * 8)] ?? null,
  });
}

function computeActivityValue({ mood, random }: SampleDay, activity: ActivityItem): number {
  if (activity.unit === 'toggle') return random() < (mood <= 1 ? 0.35 : 0.06) ? 0 : 1;
  if (activity.displayUnit === 'hours') return 30 * Math.round(9 + mood + random() * 4);
  return 5 * Math.round(mood * 1.2 + random() * 5);
}

function buildActivityRow(day: SampleDay, activity: ActivityItem): SeedRow {
  const { context, date } = day;
  const { id, ...details } = activity;
  return buildSeedRow(context, 'entryActivities', getEntryItemId(date, id), {
    ...details,
    entryId: date,
    date,
    activityId: id,
    value: computeActivityValue(day, activity),
  });
}

/** Builds a plausible card: urges rise on low days, and joy, sleep and medication follow mood. */
export function buildSampleCardRows(
  context: SeedContext,
  items: CardItems,
  daysAgo: number,
): SeedRow[] {
  const date = addDays(context.today, -daysAgo);
  const random = createSeededRandom(`card-${daysAgo}`);
  const mood = roundToRating(computeTypicalMood(daysAgo) + (random() - 0.5) * 2.6);
  const note = random() < 0.35 ? (SAMPLE_NOTES[mood] ?? null) : null;
  const day = { context: { ...context, now: context.now - daysAgo * DAY_MS }, date, mood, random };
  return [
    buildSeedRow(day.context, 'diaryEntries', date, { ...buildEmptyEntryFields(date), mood, note }),
    ...items.targets.map((target) => buildTargetRow(day, target)),
    ...items.skills.flatMap((skill, index) =>
      random() < computeSkillProbability(index, mood) ? buildSkillRow(day, skill) : [],
    ),
    ...items.activities.flatMap((activity) =>
      daysAgo > 1 && random() < 0.1 ? [] : buildActivityRow(day, activity),
    ),
  ];
}
