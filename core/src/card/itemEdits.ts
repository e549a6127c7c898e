import { MAX_STARTER_ITEM_COUNT, type User } from '../account/schemas';
import { STARTER_LIST_FIELDS } from '../account/starterItems';
import { createSeededRandom } from '../random';
import type { Row } from '../rows/collections';
import { buildCreateEdit, buildUpdateEdit, type RowEdit } from '../rows/edits';
import { getNextOrder } from '../rows/row';
import { isSupportedRow } from '../rows/support';
import { isSubscribedStatus, type SubscriptionStatus } from '../subscription/entitlement';
import { normalizeText } from '../text';
import { hasBuiltInLabel, matchesBuiltInItem, type BuiltInItem } from './builtInItems';
import {
  pickActivityDetails,
  pickTargetDetails,
  type ActivityDetails,
  type TargetDetails,
} from './schemas';

export const ITEM_SECTIONS = ['targets', 'activities'] as const;

export type ItemSection = (typeof ITEM_SECTIONS)[number];
export type ItemDetails = TargetDetails | ActivityDetails;
export type CardItem = ItemDetails & { id: string };

/** What decides which items an account can add to one section of its card. */
export interface ItemSectionState {
  section: ItemSection;
  builtInItems: readonly BuiltInItem[];
  /** Every row of the section that is not deleted: inactive rows, and rows from a later release, included. */
  rows: readonly Row<ItemSection>[];
  user: User;
  subscriptionStatus: SubscriptionStatus;
}

export function pickItemDetails(item: ItemDetails): ItemDetails {
  return 'kind' in item ? pickTargetDetails(item) : pickActivityDetails(item);
}

/** Lists the built-in items that no row counts as. */
export function listUnusedBuiltInItems({ builtInItems, rows }: ItemSectionState): BuiltInItem[] {
  return builtInItems.filter((item) => !rows.some((row) => matchesBuiltInItem(row, item)));
}

/** Lists what the card lacks of the standard card. An inactive row stands for the item that it counts as. */
export function listMissingStandardItems(
  { builtInItems, rows, section }: ItemSectionState,
  omittedIds: readonly string[] = [],
): CardItem[] {
  return builtInItems
    .filter(({ isStandard }) => isStandard)
    .flatMap((item): CardItem[] => {
      const matchingRows = rows.filter((row) => matchesBuiltInItem(row, item));
      const isOnCard = matchingRows.some((row) => row.active || !isSupportedRow(section, row));
      return isOnCard ? [] : [matchingRows[0] ?? item];
    })
    .filter(({ id }) => !omittedIds.includes(id));
}

/**
 * Gives an item that the user wrote the id and rank of the unused built-in item that it counts as, or
 * else an id derived from its label, so that two phones cannot duplicate it.
 */
export function createOwnItem(
  details: ItemDetails,
  state: ItemSectionState,
  otherOwnItems: readonly CardItem[],
): CardItem {
  const usedIds = new Set([...state.rows, ...otherOwnItems].map(({ id }) => id));
  const builtInItem = listUnusedBuiltInItems(state).find((item) => hasBuiltInLabel(details, item));
  const random = createSeededRandom(normalizeText(details.label));
  let id = builtInItem?.id;
  while (id === undefined || usedIds.has(id)) id = `own-${(random() * 2 ** 32).toString(36)}`;
  if (!(builtInItem && 'kind' in builtInItem && 'kind' in details)) return { ...details, id };
  return {
    ...details,
    id,
    isSafetyRelated: details.isSafetyRelated || builtInItem.isSafetyRelated,
    isTherapyInterfering: details.isTherapyInterfering || builtInItem.isTherapyInterfering,
  };
}

/** True if adding `id` takes a subscription or one of the starter items. */
export function isCustomization({ builtInItems, rows }: ItemSectionState, id: string): boolean {
  return (
    !builtInItems.some((item) => item.isStandard && item.id === id) &&
    !rows.some((row) => row.id === id)
  );
}

/** Returns how many more items beyond the standard card the account can create. It is infinite for a subscriber. */
export function getItemAllowance({
  section,
  rows,
  user,
  subscriptionStatus,
}: Omit<ItemSectionState, 'builtInItems'>): number {
  if (isSubscribedStatus(subscriptionStatus)) return Infinity;
  if (subscriptionStatus === 'expired' && rows.length > 0) return 0;
  return MAX_STARTER_ITEM_COUNT - user[STARTER_LIST_FIELDS[section]].length;
}

/** Puts `items` at the end of the section. One that has a row is only activated. */
export function buildItemAddEdits(state: ItemSectionState, items: readonly CardItem[]): RowEdit[] {
  const { section, rows, user } = state;
  const itemEdits = items.map((item, index) => {
    const fields = { active: true, order: getNextOrder(rows) + index };
    const row = rows.find(({ id }) => id === item.id);
    return row
      ? buildUpdateEdit(section, row, fields)
      : buildCreateEdit(section, item.id, { ...pickItemDetails(item), ...fields });
  });

  const starterIds = items.map(({ id }) => id).filter((id) => isCustomization(state, id));
  if (starterIds.length === 0 || getItemAllowance(state) === Infinity) return itemEdits;
  // The rules accept a free account's item only if the user row lists its id, so both are saved together.
  const field = STARTER_LIST_FIELDS[section];
  return [
    buildUpdateEdit('users', user, { [field]: [...user[field], ...starterIds] }),
    ...itemEdits,
  ];
}
