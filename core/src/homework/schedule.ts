import { addDays, countDaysBetween, type DateRange } from '../dates';
import { buildCreateEdit, buildDeleteEdit, buildUpdateEdit, type RowEdit } from '../rows/edits';
import { isLiveRow } from '../rows/row';
import { getWeekRange } from '../week/weeks';
import type { HomeworkItem } from './schemas';

const LOADED_DAY_COUNT = 150;
/** At most this far after an item's `date`, so that it stays loaded for 60 days after it is due. */
const MAX_DUE_DAY_COUNT = 90;

/** Returns the dates on which the homework that Today and reminders read was set. Travel can make one tomorrow. */
export function getHomeworkRange(today: string): DateRange {
  return { startDate: addDays(today, -LOADED_DAY_COUNT), endDate: addDays(today, 1) };
}

/** Returns the first `groupDay` after `today` or, without a group day, the date a week later. */
export function getDefaultDueDate(today: string, groupDay: number | null): string {
  return groupDay === null ? addDays(today, 7) : getWeekRange(addDays(today, 1), groupDay).endDate;
}

export function getMaxDueDate(today: string): string {
  return addDays(today, MAX_DUE_DAY_COUNT);
}

/** Returns the homework that is still to do, the earliest due first. */
export function listOpenHomework(items: readonly HomeworkItem[]): HomeworkItem[] {
  return items
    .filter((item) => isLiveRow(item) && item.completedDate === null)
    .sort(
      (left, right) =>
        countDaysBetween(right.dueDate, left.dueDate) || left.createdAt - right.createdAt,
    );
}

/** Returns the completed homework that has yet to be handed in, or was completed `today`. */
export function listCompletedHomework(
  items: readonly HomeworkItem[],
  today: string,
): HomeworkItem[] {
  return items.filter(
    ({ completedDate, dueDate, deletedAt }) =>
      deletedAt === null && completedDate !== null && (dueDate >= today || completedDate === today),
  );
}

/** Returns the open homework that is due next. An overdue item never hides one that is still ahead. */
export function findNextHomework(
  items: readonly HomeworkItem[],
  today: string,
): HomeworkItem | undefined {
  const openItems = listOpenHomework(items);
  return openItems.find((item) => item.dueDate >= today) ?? openItems.pop();
}

/** Completes the earliest open homework for an entry's worksheet. `completedDate` then locates the entry. */
export function buildHomeworkCompletionEdits(
  items: readonly HomeworkItem[],
  { worksheetId, entryId, date }: { worksheetId: string; entryId: string; date: string },
): RowEdit[] {
  if (items.some(({ journalEntryId }) => journalEntryId === entryId)) return [];
  const item = listOpenHomework(items).find(
    ({ kind, contentId }) => kind === 'worksheet' && contentId === worksheetId,
  );
  return item
    ? [buildUpdateEdit('homeworkItems', item, { completedDate: date, journalEntryId: entryId })]
    : [];
}

/** Moves `item` to `dueDate`. One that would then leave `getHomeworkRange` too soon is set anew. */
export function buildHomeworkMoveEdits(
  item: HomeworkItem,
  { dueDate, today, newId }: { dueDate: string; today: string; newId: string },
): RowEdit[] {
  if (dueDate <= getMaxDueDate(item.date))
    return [buildUpdateEdit('homeworkItems', item, { dueDate })];
  return [
    buildDeleteEdit('homeworkItems', item),
    buildHomeworkEdit(newId, { ...item, dueDate }, today),
  ];
}

/** Sets new homework on `today`. */
export function buildHomeworkEdit(
  id: string,
  {
    kind,
    contentId,
    title,
    dueDate,
  }: Pick<HomeworkItem, 'kind' | 'contentId' | 'title' | 'dueDate'>,
  today: string,
): RowEdit {
  return buildCreateEdit('homeworkItems', id, {
    date: today,
    kind,
    contentId,
    title,
    dueDate,
    completedDate: null,
    journalEntryId: null,
  });
}
