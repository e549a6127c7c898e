import {
  isActivityAnswered,
  isSkillAnswered,
  isTargetAnswered,
  pickActivityDetails,
  pickTargetDetails,
  sortByOrder,
  type ActivityItem,
  type Skill,
  type SkillItem,
  type TargetItem,
} from '@midpath/core';
import type { RootState } from '@/store';
import { listRowsInRange, listUndatedRows } from '@/sync';

export interface CardDay {
  date: string;
  isPast: boolean;
}

export type CardSkillItem = SkillItem & { archived: boolean };

/** Lists the active items, then answered items that have left the card. A past card keeps its recorded labels. */
function combineItems<Item extends { id: string }>(
  activeItems: Item[],
  answeredItems: Item[],
  isPast: boolean,
): Item[] {
  const items = new Map(activeItems.map((item) => [item.id, item]));
  for (const item of answeredItems) {
    if (isPast || !items.has(item.id)) items.set(item.id, item);
  }
  return [...items.values()];
}

function listActiveRows<Item extends { id: string; order: number; active: boolean }>(
  rows: Item[],
): Item[] {
  return sortByOrder(rows.filter((row) => row.active));
}

export function selectTargetItems({ account }: RootState, { date, isPast }: CardDay): TargetItem[] {
  const answers = listRowsInRange(account, 'entryTargets', { startDate: date, endDate: date });
  return combineItems(
    listActiveRows(listUndatedRows(account, 'targets')).map((row) => ({
      ...pickTargetDetails(row),
      id: row.id,
    })),
    answers
      .filter(isTargetAnswered)
      .map((row) => ({ ...pickTargetDetails(row), id: row.targetId })),
    isPast,
  );
}

export function selectActivityItems(
  { account }: RootState,
  { date, isPast }: CardDay,
): ActivityItem[] {
  const answers = listRowsInRange(account, 'entryActivities', { startDate: date, endDate: date });
  return combineItems(
    listActiveRows(listUndatedRows(account, 'activities')).map((row) => ({
      ...pickActivityDetails(row),
      id: row.id,
    })),
    answers
      .filter(isActivityAnswered)
      .map((row) => ({ ...pickActivityDetails(row), id: row.activityId })),
    isPast,
  );
}

export function selectSkillItems(
  { account }: RootState,
  { date, isPast }: CardDay,
  skillsById: ReadonlyMap<string, Skill>,
): CardSkillItem[] {
  const answers = listRowsInRange(account, 'entrySkills', { startDate: date, endDate: date });
  const activeSkills = listActiveRows(listUndatedRows(account, 'cardSkills')).flatMap(
    ({ skillId }) => skillsById.get(skillId) ?? [],
  );
  return combineItems(
    activeSkills
      .filter(({ archived }) => !archived)
      .map(({ id, name, module, archived }) => ({ id, name, module, archived })),
    answers.filter(isSkillAnswered).map(({ skillId, label, module }) => ({
      id: skillId,
      name: label,
      module,
      archived: skillsById.get(skillId)?.archived ?? false,
    })),
    isPast,
  );
}
