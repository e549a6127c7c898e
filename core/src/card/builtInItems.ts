import { isDuplicateLabel } from '../text';
import type { ActivityItem, TargetItem } from './edits';

interface BuiltInFields {
  /** The standard card's items are free at any time. `firestore.rules` lists their ids. */
  isStandard: boolean;
  /** Other labels under which a user's own item counts as this one. */
  aliases: string[];
}

export type BuiltInTarget = TargetItem & BuiltInFields;
export type BuiltInActivity = ActivityItem & BuiltInFields;
export type BuiltInItem = BuiltInTarget | BuiltInActivity;

export function hasBuiltInLabel({ label }: { label: string }, builtInItem: BuiltInItem): boolean {
  return isDuplicateLabel(label, [builtInItem.label, ...builtInItem.aliases]);
}

/** True if `item` has the id of `builtInItem`, or one of its labels. */
export function matchesBuiltInItem(
  item: { id: string; label: string },
  builtInItem: BuiltInItem,
): boolean {
  return item.id === builtInItem.id || hasBuiltInLabel(item, builtInItem);
}
