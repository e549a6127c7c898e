import { MAX_CARD_SECTION_ITEM_COUNT } from '../../card/schemas';
import { MAX_REMINDER_COUNT } from '../../reminders/schemas';
import type { EditableCollection } from '../../rows/collections';
import { getNextOrder, isLiveRow, type UntypedRow } from '../../rows/row';
import { isSubscribedStatus } from '../../subscription/entitlement';
import { getImportItemDate, type ImportedRow, type SkippedItem, type SkipReason } from '../content';
import { hasSameContent } from '../fields';
import type { BuiltInItems } from '../knownItems';
import { planStarterIds, type StarterContext } from './planStarterIds';

export interface RowPlanContext extends StarterContext {
  builtInItems: BuiltInItems;
}

/** Where a row with the content of an existing one is a duplicate, whatever its id. */
const CONTENT_KEYED_COLLECTIONS = ['reminders', 'safetyPlanItems', 'crisisItems', 'sessionTopics'];

/** An inactive card item does not count. */
const MAX_ROW_COUNTS: Partial<Record<EditableCollection, number>> = {
  targets: MAX_CARD_SECTION_ITEM_COUNT,
  cardSkills: MAX_CARD_SECTION_ITEM_COUNT,
  activities: MAX_CARD_SECTION_ITEM_COUNT,
  reminders: MAX_REMINDER_COUNT,
};

/** Mirrors the uses of `canCreatePaidItem` in `firestore.rules`. */
function isPaidRow({ collection, id, fields }: ImportedRow, builtInItems: BuiltInItems): boolean {
  switch (collection) {
    case 'skills':
    case 'crisisItems':
      return true;
    case 'cardSkills':
      return !builtInItems.skills.some((skill) => skill.id === id);
    case 'targets':
    case 'activities':
      return !builtInItems[collection].some((item) => item.id === id && item.isStandard);
    case 'reminders':
      return fields.type !== 'diary' && fields.type !== 'meditation';
    case 'affirmationSchedules':
      return fields.perDay !== 0;
    default:
      return false;
  }
}

function describeSkippedRow(row: ImportedRow, reason: SkipReason): SkippedItem {
  const { label, name, title, message } = row.fields;
  const excerpt = (label ?? name ?? title ?? message ?? undefined) as string | undefined;
  return { reason, date: getImportItemDate(row), excerpt };
}

/** Returns the `rows` of one collection that the account lacks and may have, placed after its own. */
export function planRows(
  collection: EditableCollection,
  rows: readonly ImportedRow[],
  context: RowPlanContext,
): { rows: ImportedRow[]; existingRowCount: number; skippedItems: SkippedItem[] } {
  const { account, subscriptionStatus, builtInItems } = context;
  const isSubscribed = isSubscribedStatus(subscriptionStatus);
  const starterIds = planStarterIds(collection, rows, context);
  const liveRows = (account.listRows(collection) as unknown as UntypedRow[]).filter(isLiveRow);
  const comparedRows = CONTENT_KEYED_COLLECTIONS.includes(collection) ? liveRows : [];
  const orderOffset = getNextOrder(
    liveRows.flatMap(({ order }) => (typeof order === 'number' ? [{ order }] : [])),
  );
  let remainingCount =
    (MAX_ROW_COUNTS[collection] ?? Infinity) -
    liveRows.filter(({ active }) => active !== false).length;
  const plannedRows: ImportedRow[] = [];
  const skippedItems: SkippedItem[] = [];

  for (const row of rows) {
    const { fields } = row;
    const existingRow = account.findRow(collection, row.id);
    if (existingRow && isLiveRow(existingRow)) continue;
    if (comparedRows.some((liveRow) => hasSameContent(liveRow, fields))) continue;

    const isStarter = starterIds.includes(row.id);
    if (existingRow && !hasSameContent(existingRow, fields)) {
      skippedItems.push(describeSkippedRow(row, 'deleted'));
    } else if (!isSubscribed && !isStarter && isPaidRow(row, builtInItems)) {
      skippedItems.push(describeSkippedRow(row, 'needsSubscription'));
    } else if (fields.active !== false && remainingCount <= 0) {
      skippedItems.push(describeSkippedRow(row, 'limitReached'));
    } else {
      if (fields.active !== false) remainingCount -= 1;
      const order = typeof fields.order === 'number' && { order: fields.order + orderOffset };
      plannedRows.push({
        ...row,
        fields: { ...fields, ...order },
        ...(isStarter && { starterIds }),
      });
    }
  }
  const existingRowCount = rows.length - plannedRows.length - skippedItems.length;
  return { rows: plannedRows, existingRowCount, skippedItems };
}
