import {
  createOwnItem,
  listUnusedBuiltInItems,
  type CardItem,
  type ItemDetails,
  type ItemSectionState,
} from '@midpath/core';

/** The items that are about to be added to a section. */
export interface ItemSelection {
  /** Items that the user wrote. They stay on offer while they are not selected. */
  ownItems: CardItem[];
  selectedIds: string[];
}

export const EMPTY_SELECTION: ItemSelection = { ownItems: [], selectedIds: [] };

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** An own item replaces the built-in item that it counts as. */
export function listItemOptions(state: ItemSectionState, { ownItems }: ItemSelection): CardItem[] {
  const items: CardItem[] = [...listUnusedBuiltInItems(state), ...ownItems];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function listSelectedItems(state: ItemSectionState, selection: ItemSelection): CardItem[] {
  return listItemOptions(state, selection).filter(({ id }) => selection.selectedIds.includes(id));
}

export function selectIds(selection: ItemSelection, ids: readonly string[]): ItemSelection {
  return { ...selection, selectedIds: [...new Set([...selection.selectedIds, ...ids])] };
}

export function addOwnItem(
  state: ItemSectionState,
  selection: ItemSelection,
  details: ItemDetails,
): ItemSelection {
  const item = createOwnItem(details, state, selection.ownItems);
  return selectIds({ ...selection, ownItems: [...selection.ownItems, item] }, [item.id]);
}
