import { getRowKey } from '../rows/collections';
import type { ServerRow, UntypedRow } from '../rows/row';
import { MAX_STARTER_ITEM_COUNT } from './schemas';

/** The field of the user row that lists the starter items of each collection. */
export const STARTER_LIST_FIELDS = {
  targets: 'starterTargetIds',
  activities: 'starterActivityIds',
} as const;

/** The starter lists are append-only: the ids that reached the server first stay, and others fill the rest. */
export function mergeStarterIds(rows: { phoneRow: UntypedRow; serverRow: ServerRow }): object {
  function computeIdUnion(field: string): string[] {
    const ids = new Set([rows.serverRow[field], rows.phoneRow[field]].flat() as string[]);
    return [...ids].slice(0, MAX_STARTER_ITEM_COUNT);
  }
  return {
    starterTargetIds: computeIdUnion('starterTargetIds'),
    starterActivityIds: computeIdUnion('starterActivityIds'),
  };
}

/** Returns the row keys of the starter items that `phoneUser` lists and that `mergedUser` has no room for. */
export function listExcessStarterKeys(phoneUser: UntypedRow, mergedUser: UntypedRow): string[] {
  return (['targets', 'activities'] as const).flatMap((collection) => {
    const field = STARTER_LIST_FIELDS[collection];
    return (phoneUser[field] as string[])
      .filter((id) => !(mergedUser[field] as string[]).includes(id))
      .map((id) => getRowKey(collection, id));
  });
}
