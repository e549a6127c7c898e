import { assembleCards } from '../card/assemble';
import { COLLECTIONS, type CollectionName, type Row } from '../rows/collections';
import { isLiveRow } from '../rows/row';

export type AccountRows = { [Name in CollectionName]: Row<Name>[] };

export interface AccountExport {
  format: 'midpath-export';
  version: 1;
  /** ISO 8601, in UTC. */
  exportedAt: string;
  collections: AccountRows;
  /** This phone's unfinished input, by draft key. */
  drafts: Record<string, unknown>;
}

/** Leaves out deleted rows, and the answers of deleted cards. Card rows are in date order. */
export function buildAccountExport(
  rows: AccountRows,
  now: number,
  drafts: AccountExport['drafts'] = {},
): AccountExport {
  const liveRows = Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, rows[collection].filter(isLiveRow)]),
  ) as AccountRows;
  const cards = assembleCards(rows);
  return {
    format: 'midpath-export',
    version: 1,
    exportedAt: new Date(now).toISOString(),
    collections: {
      ...liveRows,
      diaryEntries: cards.map((card) => card.entry),
      entryTargets: cards.flatMap((card) => card.targets),
      entrySkills: cards.flatMap((card) => card.skills),
      entryActivities: cards.flatMap((card) => card.activities),
    },
    drafts,
  };
}
