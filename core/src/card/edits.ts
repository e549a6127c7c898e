import type { RowFields } from '../rows/collections';
import { buildRestoreEdit, buildUpdateEdit, buildUpsertEdit, type RowEdit } from '../rows/edits';
import type { Skill } from '../skills/schemas';
import type { DiaryCard } from './assemble';
import {
  getEntryItemId,
  MAX_NOTE_LENGTH,
  pickActivityDetails,
  pickTargetDetails,
  type ActivityDetails,
  type DiaryEntry,
  type EntryTarget,
  type TargetDetails,
} from './schemas';

export type TargetItem = TargetDetails & { id: string };
export type ActivityItem = ActivityDetails & { id: string };
export type SkillItem = Pick<Skill, 'id' | 'name' | 'module'>;

/** One answer on a card. A null value clears the answer. */
export type CardAnswer =
  | { type: 'mood'; mood: number | null }
  | { type: 'note'; note: string }
  | {
      type: 'target';
      target: TargetItem;
      changes: Partial<Pick<EntryTarget, 'rating' | 'acted' | 'count'>>;
      /** See `RowEdit`. */
      isConditional?: boolean;
    }
  | { type: 'skill'; skill: SkillItem; rating: number | null }
  | { type: 'activity'; activity: ActivityItem; value: number | null };

export function buildEmptyEntryFields(date: string): RowFields<'diaryEntries'> {
  return { date, mood: null, note: null, source: 'app', clearedAt: null };
}

export function buildEmptySkillFields(date: string, skill: SkillItem): RowFields<'entrySkills'> {
  const { id: skillId, name: label, module } = skill;
  return { entryId: date, date, skillId, label, module, rating: null, voiceCheckIns: [] };
}

/** An answer is written together with the label, kind and unit that the user saw. */
function buildItemEdits(date: string, answer: CardAnswer): RowEdit[] {
  switch (answer.type) {
    case 'target': {
      const { id } = answer.target;
      const details = pickTargetDetails(answer.target);
      const defaults = { ...details, entryId: date, date, targetId: id, rating: null, acted: null };
      const changes = { ...details, ...answer.changes };
      const edit = buildUpsertEdit('entryTargets', getEntryItemId(date, id), defaults, changes);
      return [{ ...edit, isConditional: answer.isConditional }];
    }
    case 'skill': {
      const { skill, rating } = answer;
      const defaults = buildEmptySkillFields(date, skill);
      const changes = { label: skill.name, module: skill.module, rating };
      return [buildUpsertEdit('entrySkills', getEntryItemId(date, skill.id), defaults, changes)];
    }
    case 'activity': {
      const { id } = answer.activity;
      const details = pickActivityDetails(answer.activity);
      const defaults = { ...details, entryId: date, date, activityId: id, value: null };
      const changes = { ...details, value: answer.value };
      return [buildUpsertEdit('entryActivities', getEntryItemId(date, id), defaults, changes)];
    }
    default:
      return [];
  }
}

/** Returns the edits that record `answers` on the card of `date`, creating the card if needed. */
export function buildAnswerEdits(
  date: string,
  entry: DiaryEntry | undefined,
  answers: CardAnswer[],
): RowEdit[] {
  const changes: Partial<RowFields<'diaryEntries'>> =
    entry?.source === 'voice' ? { source: 'merged' } : {};
  for (const answer of answers) {
    if (answer.type === 'mood') changes.mood = answer.mood;
    if (answer.type === 'note') changes.note = answer.note.trim() === '' ? null : answer.note;
  }
  return [
    buildUpsertEdit('diaryEntries', date, buildEmptyEntryFields(date), changes),
    ...answers.flatMap((answer) => buildItemEdits(date, answer)),
  ];
}

export function buildCardRestoreEdits(card: DiaryCard): RowEdit[] {
  return [
    buildRestoreEdit('diaryEntries', card.entry),
    ...card.targets.map((row) => buildRestoreEdit('entryTargets', row)),
    ...card.skills.map((row) => buildRestoreEdit('entrySkills', row)),
    ...card.activities.map((row) => buildRestoreEdit('entryActivities', row)),
  ];
}

export function buildCardDeleteEdits(card: DiaryCard): RowEdit[] {
  return buildCardRestoreEdits(card).map((edit) => ({ ...edit, isDeleted: true }));
}

/** Replaces a deleted card with an empty one. An answer that `card` does not have is kept. */
export function buildCardReplaceEdits(card: DiaryCard, now: number): RowEdit[] {
  const edits = [
    buildUpdateEdit('diaryEntries', card.entry, {
      mood: null,
      note: null,
      source: 'app',
      replacedAt: now,
      isFinished: false,
    }),
    ...card.targets.map((row) =>
      buildUpdateEdit('entryTargets', row, { rating: null, acted: null, count: null }),
    ),
    ...card.skills.map((row) => buildUpdateEdit('entrySkills', row, { rating: null })),
    ...card.activities.map((row) => buildUpdateEdit('entryActivities', row, { value: null })),
  ];
  return edits.map((edit) => ({ ...edit, isConditional: true }));
}

export function listItemAnswers(card: DiaryCard): CardAnswer[] {
  return [
    ...card.targets.map((row): CardAnswer => {
      const { targetId, rating, acted, count } = row;
      return {
        type: 'target',
        target: { id: targetId, ...pickTargetDetails(row) },
        changes: { ...(rating !== null && { rating }), ...(acted !== null && { acted, count }) },
      };
    }),
    ...card.skills.map(({ skillId, label, module, rating }): CardAnswer => ({
      type: 'skill',
      skill: { id: skillId, name: label, module },
      rating,
    })),
    ...card.activities.map((row): CardAnswer => ({
      type: 'activity',
      activity: { id: row.activityId, ...pickActivityDetails(row) },
      value: row.value,
    })),
  ];
}

/**
 * Copies the answers of `card` onto `date`, whose current entry is `entry`. The two notes are
 * joined. Returns null if the joined note would exceed `MAX_NOTE_LENGTH`.
 */
export function buildCardCopyEdits(
  card: DiaryCard,
  date: string,
  entry: DiaryEntry | undefined,
): RowEdit[] | null {
  const note = [entry?.note, card.entry.note].filter(Boolean).join('\n\n');
  if (note.length > MAX_NOTE_LENGTH) return null;
  const answers = listItemAnswers(card);
  if (card.entry.note !== null) answers.push({ type: 'note', note });
  if (card.entry.mood !== null) answers.push({ type: 'mood', mood: card.entry.mood });
  return buildAnswerEdits(date, entry, answers);
}
