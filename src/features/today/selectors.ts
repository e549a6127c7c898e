import {
  assembleCards,
  assembleDeletedCards,
  CARD_COLLECTIONS,
  isActivityAnswered,
  isSkillAnswered,
  isTargetAnswered,
  sortByOrder,
  type ActivityItem,
  type CardRows,
  type DiaryCard,
  type Skill,
  type SkillItem,
  type TargetItem,
} from '@midpath/core';
import { selectRow, selectRowsInRange, type RootState } from '@/store';
import { listRowsInRange, listUndatedRows } from '@/sync';

export interface CardDay {
  date: string;
  isPast: boolean;
}

export type CardSkillItem = SkillItem & { archived: boolean };

function selectCardRows(state: RootState, date: string): CardRows {
  return selectRowsInRange(state, CARD_COLLECTIONS, { startDate: date, endDate: date });
}

export function selectCard(state: RootState, date: string): DiaryCard | undefined {
  return assembleCards(selectCardRows(state, date))[0];
}

export function selectNote(state: RootState, date: string): string {
  return selectRow(state, 'diaryEntries', date)?.note ?? '';
}

export function selectDeletedCard(state: RootState, date: string): DiaryCard | undefined {
  return assembleDeletedCards(selectCardRows(state, date))[0];
}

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
    listActiveRows(listUndatedRows(account, 'targets')).map(
      ({ id, label, kind, isSafetyRelated }) => ({ id, label, kind, isSafetyRelated }),
    ),
    answers.filter(isTargetAnswered).map(({ targetId, label, kind, isSafetyRelated }) => ({
      id: targetId,
      label,
      kind,
      isSafetyRelated,
    })),
    isPast,
  );
}

export function selectActivityItems(
  { account }: RootState,
  { date, isPast }: CardDay,
): ActivityItem[] {
  const answers = listRowsInRange(account, 'entryActivities', { startDate: date, endDate: date });
  return combineItems(
    listActiveRows(listUndatedRows(account, 'activities')).map(({ id, label, unit }) => ({
      id,
      label,
      unit,
    })),
    answers
      .filter(isActivityAnswered)
      .map(({ activityId, label, unit }) => ({ id: activityId, label, unit })),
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
