import type { User } from '../account/schemas';
import { buildCreateEdit, buildUpdateEdit, type RowEdit } from '../rows/edits';
import type { ActivityDetails, TargetDetails } from './schemas';

/** The rules accept a free account's item only if the user row lists its id, so both are saved together. */
function prependStarterListEdit(
  user: User,
  listName: 'starterTargetIds' | 'starterActivityIds',
  itemEdits: RowEdit[],
): RowEdit[] {
  if (itemEdits.length === 0) return [];
  const starterIds = [...user[listName], ...itemEdits.map(({ id }) => id)];
  return [buildUpdateEdit('users', user, { [listName]: starterIds }), ...itemEdits];
}

export function buildStarterTargetEdits(
  user: User,
  targets: TargetDetails[],
  createId: () => string,
): RowEdit[] {
  const edits = targets.map((details, order) =>
    buildCreateEdit('targets', createId(), { ...details, active: true, order }),
  );
  return prependStarterListEdit(user, 'starterTargetIds', edits);
}

export function buildStarterActivityEdits(
  user: User,
  activities: ActivityDetails[],
  createId: () => string,
): RowEdit[] {
  const edits = activities.map((details, order) =>
    buildCreateEdit('activities', createId(), { ...details, active: true, order }),
  );
  return prependStarterListEdit(user, 'starterActivityIds', edits);
}
