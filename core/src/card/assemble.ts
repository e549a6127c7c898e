import { DAY_MS } from '../dates';
import { DELETED_ROW_RETENTION_MS, isLiveRow, type BaseRow } from '../rows/row';
import type { DiaryEntry, EntryActivity, EntrySkill, EntryTarget } from './schemas';

export interface CardRows {
  diaryEntries: readonly DiaryEntry[];
  entryTargets: readonly EntryTarget[];
  entrySkills: readonly EntrySkill[];
  entryActivities: readonly EntryActivity[];
}

/** One day's diary entry with its answered items. */
export interface DiaryCard {
  date: string;
  entry: DiaryEntry;
  targets: EntryTarget[];
  skills: EntrySkill[];
  activities: EntryActivity[];
}

export function isTargetAnswered(row: EntryTarget): boolean {
  return row.rating !== null || row.acted !== null;
}

export function isSkillAnswered(row: EntrySkill): boolean {
  return row.rating !== null;
}

export function isActivityAnswered(row: EntryActivity): boolean {
  return row.value !== null;
}

function hasAnswers({ entry, targets, skills, activities }: DiaryCard): boolean {
  return (
    entry.mood !== null ||
    entry.note !== null ||
    targets.length + skills.length + activities.length > 0
  );
}

function groupRowsByEntry(entries: DiaryEntry[], rows: CardRows): DiaryCard[] {
  const cards = new Map<string, DiaryCard>();
  for (const entry of entries) {
    cards.set(entry.date, { date: entry.date, entry, targets: [], skills: [], activities: [] });
  }
  for (const row of rows.entryTargets) {
    if (isTargetAnswered(row)) cards.get(row.date)?.targets.push(row);
  }
  for (const row of rows.entrySkills) {
    if (isSkillAnswered(row)) cards.get(row.date)?.skills.push(row);
  }
  for (const row of rows.entryActivities) {
    if (isActivityAnswered(row)) cards.get(row.date)?.activities.push(row);
  }
  return [...cards.values()]
    .filter(hasAnswers)
    .sort((left, right) => (left.date < right.date ? -1 : 1));
}

/** Returns the cards that count, oldest first: not deleted, and with at least one answer. */
export function assembleCards(rows: CardRows): DiaryCard[] {
  return groupRowsByEntry(rows.diaryEntries.filter(isLiveRow), rows);
}

/** Returns the whole days left to restore `entry`, rounded up; 0 if it is live or past retention. */
export function countRestoreDaysLeft({ deletedAt }: BaseRow, now: number): number {
  if (deletedAt === null) return 0;
  const elapsedMs = Math.max(0, now - deletedAt);
  return Math.max(0, Math.ceil((DELETED_ROW_RETENTION_MS - elapsedMs) / DAY_MS));
}

/** Returns the deleted cards whose content is not yet purged, oldest first. */
export function assembleDeletedCards(rows: CardRows): DiaryCard[] {
  return groupRowsByEntry(
    rows.diaryEntries.filter((entry) => !isLiveRow(entry)),
    rows,
  );
}
