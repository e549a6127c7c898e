import {
  getEntryItemId,
  isActivityAnswered,
  isLiveRow,
  isSkillAnswered,
  isSupportedRow,
  isTargetAnswered,
  listDayItems,
  pickActivityDetails,
  pickTargetDetails,
  sortByOrder,
  type ActivityItem,
  type CardCollection,
  type DayItem,
  type EntryTarget,
  type Row,
  type Skill,
  type SkillItem,
  type TargetItem,
} from '@midpath/core';
import { selectRow, type RootState } from '@/store';
import { listRowsInRange, listUndatedRows } from '@/sync';

export type CardSkillItem = SkillItem & { archived: boolean };

const ANSWER_COLLECTIONS = {
  targets: 'entryTargets',
  activities: 'entryActivities',
  cardSkills: 'entrySkills',
} as const;

export function selectDayRows<Name extends CardCollection>(
  state: RootState,
  collection: Name,
  date: string,
): Row<Name>[] {
  return listRowsInRange(state.account, collection, { startDate: date, endDate: date });
}

export function selectTargetAnswer(
  state: RootState,
  date: string,
  targetId: string,
): EntryTarget | undefined {
  return selectRow(state, 'entryTargets', getEntryItemId(date, targetId));
}

/** Leaves out an item whose answer on `date` is from a later release, which `UpdateNotice` names. */
function selectActiveRows<Name extends keyof typeof ANSWER_COLLECTIONS>(
  state: RootState,
  collection: Name,
  date: string,
): Row<Name>[] {
  const answerCollection: CardCollection = ANSWER_COLLECTIONS[collection];
  const liveRows = listUndatedRows(state.account, collection).filter(isLiveRow);
  const rows = liveRows.filter(({ id, active }) => {
    const answer = selectRow(state, answerCollection, getEntryItemId(date, id));
    return active && (!answer || isSupportedRow(answerCollection, answer));
  });
  return sortByOrder(rows);
}

export function selectTargetItems(state: RootState, date: string): DayItem<TargetItem>[] {
  return listDayItems(
    selectActiveRows(state, 'targets', date).map((row) => ({
      ...pickTargetDetails(row),
      id: row.id,
    })),
    selectDayRows(state, 'entryTargets', date).map((row) => ({
      item: { ...pickTargetDetails(row), id: row.targetId },
      isAnswered: isTargetAnswered(row),
    })),
  );
}

export function selectActivityItems(state: RootState, date: string): DayItem<ActivityItem>[] {
  return listDayItems(
    selectActiveRows(state, 'activities', date).map((row) => ({
      ...pickActivityDetails(row),
      id: row.id,
    })),
    selectDayRows(state, 'entryActivities', date).map((row) => ({
      item: { ...pickActivityDetails(row), id: row.activityId },
      isAnswered: isActivityAnswered(row),
    })),
  );
}

/** Lists the card's skills, then any other skill that is rated on `date`, under their current names. */
export function selectSkillItems(
  state: RootState,
  date: string,
  skillsById: ReadonlyMap<string, Skill>,
): CardSkillItem[] {
  const activeSkills = selectActiveRows(state, 'cardSkills', date)
    .flatMap(({ skillId }) => skillsById.get(skillId) ?? [])
    .filter(({ archived }) => !archived);
  const ratedSkills = selectDayRows(state, 'entrySkills', date)
    .filter(isSkillAnswered)
    .map(
      ({ skillId: id, label: name, module }) =>
        skillsById.get(id) ?? { id, name, module, archived: false },
    );
  return [...new Set([...activeSkills, ...ratedSkills])].map(({ id, name, module, archived }) => ({
    id,
    name,
    module,
    archived,
  }));
}
