import type { ServerRow } from '../rows/row';

/** The starter lists are append-only, so ids that two phones added are united. */
export function mergeStarterIds(rows: { mergedRow: ServerRow; serverRow: ServerRow }): object {
  function uniteIds(field: string): string[] {
    return [...new Set([rows.serverRow[field], rows.mergedRow[field]].flat() as string[])];
  }
  return {
    starterTargetIds: uniteIds('starterTargetIds'),
    starterActivityIds: uniteIds('starterActivityIds'),
  };
}
