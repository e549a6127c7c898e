import type { ActivityItem, TargetItem } from './edits';

/** A target or activity as one day's card shows it. */
export interface DayItem<Item> {
  item: Item;
  /** The last two are for an item that is not active, and has or had an answer on this day. */
  status: 'active' | 'answered' | 'cleared';
  /** The item as it is configured now, if the answer was recorded under another label, kind or unit. */
  changedItem?: Item;
}

function getAnswerType(item: TargetItem | ActivityItem): string {
  return 'kind' in item ? item.kind : item.unit;
}

/**
 * Lists the active items, then the other items that have an answer row. An answer keeps the label,
 * kind and unit that it was recorded under.
 */
export function listDayItems<Item extends TargetItem | ActivityItem>(
  activeItems: readonly Item[],
  answers: readonly { item: Item; isAnswered: boolean }[],
): DayItem<Item>[] {
  const dayItems = new Map<string, DayItem<Item>>(
    activeItems.map((item) => [item.id, { item, status: 'active' }]),
  );
  for (const { item, isAnswered } of answers) {
    const activeItem = dayItems.get(item.id)?.item;
    if (!activeItem) {
      dayItems.set(item.id, { item, status: isAnswered ? 'answered' : 'cleared' });
      continue;
    }
    const isChanged =
      item.label !== activeItem.label || getAnswerType(item) !== getAnswerType(activeItem);
    if (isAnswered && isChanged)
      dayItems.set(item.id, { item, status: 'active', changedItem: activeItem });
  }
  return [...dayItems.values()];
}
