import type { ActivityItem, TargetItem } from '../../card/edits';
import type { EditableCollection } from '../../rows/collections';
import type { UntypedRow } from '../../rows/row';
import { findKnownItem, type KnownItem, type KnownItems } from '../knownItems';

export type ExportRows = Record<EditableCollection, UntypedRow[]>;

/** The collections that hold an item's id, each with the field that holds it. */
type IdFields = [EditableCollection, string][];

const TARGET_ID_FIELDS: IdFields = [
  ['targets', 'id'],
  ['entryTargets', 'targetId'],
  ['journalEntries', 'targetId'],
];
const ACTIVITY_ID_FIELDS: IdFields = [
  ['activities', 'id'],
  ['entryActivities', 'activityId'],
];

function findAccountIds(
  rows: ExportRows,
  idFields: IdFields,
  knownItems: readonly KnownItem<TargetItem | ActivityItem>[],
): Map<unknown, string> {
  const fileItems = new Map<unknown, UntypedRow>();
  for (const [collection, field] of idFields) {
    for (const row of rows[collection]) {
      if (row.label && !fileItems.has(row[field])) fileItems.set(row[field], row);
    }
  }

  const ownItems = knownItems.filter(({ isInAccount }) => isInAccount);
  let candidates = ownItems.filter(({ item }) => !fileItems.has(item.id));
  const accountIds = new Map<unknown, string>();
  for (const [fileId, { label, unit }] of fileItems) {
    if (ownItems.some(({ item }) => item.id === fileId)) continue;
    const sameUnitItems = candidates.filter(({ item }) => !('unit' in item) || item.unit === unit);
    const ownItem = findKnownItem(sameUnitItems, String(label));
    if (!ownItem) continue;
    accountIds.set(fileId, ownItem.id);
    candidates = candidates.filter(({ item }) => item.id !== ownItem.id);
  }
  return accountIds;
}

function replaceIds(
  rows: ExportRows,
  idFields: IdFields,
  knownItems: readonly KnownItem<TargetItem | ActivityItem>[],
): Partial<ExportRows> {
  const accountIds = findAccountIds(rows, idFields, knownItems);
  return Object.fromEntries(
    idFields.map(([collection, field]) => [
      collection,
      rows[collection].map((row) =>
        accountIds.has(row[field]) ? { ...row, [field]: accountIds.get(row[field]) } : row,
      ),
    ]),
  );
}

/** Gives each of the file's targets and activities the id of the account's item of that name, if it has one. */
export function mapItemIds(rows: ExportRows, { targets, activities }: KnownItems): ExportRows {
  return {
    ...rows,
    ...replaceIds(rows, TARGET_ID_FIELDS, targets),
    ...replaceIds(rows, ACTIVITY_ID_FIELDS, activities),
  };
}
