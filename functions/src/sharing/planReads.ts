import { addDays, type ShareScope } from '@midpath/core';
import type { Firestore } from 'firebase-admin/firestore';
import { buildLiveRowQuery, listScopeCollections } from './liveRows';
import { splitIntoChunks } from './splitIntoChunks';

/** This many of the largest card, which has 226 rows, fit in one read. */
export const DAYS_PER_SPAN = 15;

/** Bounds the memory in use. A journal entry can have 160,000 characters. */
export const TARGET_ROWS_PER_READ: Record<ShareScope, number> = {
  card: 3400,
  analytics: 3400,
  assessments: 3400,
  journal: 100,
};

/** More rows than this for each date mean that most of a read's rows lie between its dates. */
const MAX_ROWS_PER_DATE = 250;

/** Splits ascending `dates` into groups that each span at most `DAYS_PER_SPAN` days. */
export function splitIntoSpans(dates: readonly string[]): string[][] {
  const spans: string[][] = [];
  let nextSpanDate = '';
  for (const date of dates) {
    if (date >= nextSpanDate) {
      spans.push([]);
      nextSpanDate = addDays(date, DAYS_PER_SPAN);
    }
    spans.at(-1)?.push(date);
  }
  return spans;
}

/** Firestore bills a count as one read per 1,000 rows. */
async function countRows(
  database: Firestore,
  uid: string,
  scope: ShareScope,
  dates: readonly string[],
): Promise<number> {
  const snapshots = await Promise.all(
    listScopeCollections(scope).map((collection) =>
      buildLiveRowQuery(database, uid, collection, dates).count().get(),
    ),
  );
  return snapshots.reduce((rowCount, snapshot) => rowCount + snapshot.data().count, 0);
}

/** Splits ascending `dates` into reads that each have at most `TARGET_ROWS_PER_READ` rows, or one span. */
export async function planReads(
  database: Firestore,
  uid: string,
  scope: ShareScope,
  dates: string[],
): Promise<string[][]> {
  const spans = splitIntoSpans(dates);
  if (spans.length <= 1) return spans;

  const rowCount = await countRows(database, uid, scope, dates);
  const maxRowCount = Math.min(TARGET_ROWS_PER_READ[scope], MAX_ROWS_PER_DATE * dates.length);
  if (rowCount <= maxRowCount) return [dates];

  // Rows are spread unevenly over the spans, so each part is counted too.
  const spansPerPart = Math.max(1, Math.floor((spans.length * maxRowCount) / rowCount));
  const plans = await Promise.all(
    splitIntoChunks(spans, spansPerPart).map((part) =>
      planReads(database, uid, scope, part.flat()),
    ),
  );
  return plans.flat();
}
