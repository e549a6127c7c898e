import {
  CARD_ITEM_COLLECTIONS,
  ENTRY_COLLECTIONS,
  type SharedItem,
  type ShareScope,
} from '@midpath/core';
import type { DocumentData } from 'firebase-admin/firestore';
import { isCardScope, listLiveRowsOnDates } from './liveRows';
import { DAYS_PER_SPAN, planReads } from './planReads';
import type { TransactionContext } from './SharingContext';

function buildEntryItem(entry: DocumentData): DocumentData {
  return { date: entry.date, entry };
}

function listAscendingDates(entries: DocumentData[]): string[] {
  return entries.map(({ date }) => date).sort();
}

/** Returns one card per entry, with every answer row that a live link can read. */
async function loadCards(
  context: TransactionContext,
  uid: string,
  entries: DocumentData[],
): Promise<DocumentData[]> {
  if (entries.length === 0) return [];
  const dates = listAscendingDates(entries);
  const [targets = [], skills = [], activities = []] = await Promise.all(
    CARD_ITEM_COLLECTIONS.map((collection) => listLiveRowsOnDates(context, uid, collection, dates)),
  );
  const cardsByDate = new Map<string, DocumentData>(
    entries.map((entry) => [
      entry.date,
      { ...buildEntryItem(entry), targets: [], skills: [], activities: [] },
    ]),
  );
  for (const [part, rows] of Object.entries({ targets, skills, activities }))
    rows.forEach((row) => cardsByDate.get(row.date)?.[part].push(row));
  return [...cardsByDate.values()];
}

/** Returns what a live link exposes of `entries`, which are consecutive and newest first. */
export async function loadLiveItems<Scope extends ShareScope>(
  context: TransactionContext,
  uid: string,
  scope: Scope,
  entries: DocumentData[],
): Promise<SharedItem<Scope>[]> {
  if (!isCardScope(scope)) return entries.map(buildEntryItem) as SharedItem<Scope>[];
  if (entries.length <= DAYS_PER_SPAN)
    return (await loadCards(context, uid, entries)) as SharedItem<Scope>[];

  const cards = [];
  for (const dates of await planReads(context.database, uid, scope, listAscendingDates(entries))) {
    const entriesOnDates = entries.filter(({ date }) => dates.includes(date));
    cards.unshift(...(await loadCards(context, uid, entriesOnDates)));
  }
  return cards as SharedItem<Scope>[];
}

/** The rules cannot hide a field of a live row, but a copy has no need of this one. */
function omitLastRaise({ lastRaise, ...target }: DocumentData): DocumentData {
  return target;
}

/** Returns the copies of the client's current entries on `dates`, which is one read or one span. */
export async function buildCopiesOnDates(
  context: TransactionContext,
  uid: string,
  scope: ShareScope,
  dates: readonly string[],
): Promise<SharedItem[]> {
  const entries = await listLiveRowsOnDates(context, uid, ENTRY_COLLECTIONS[scope], dates);
  if (!isCardScope(scope)) return entries.map(buildEntryItem) as SharedItem[];

  const cards = await loadCards(context, uid, entries);
  return cards.map((card) => ({ ...card, targets: card.targets.map(omitLastRaise) }) as SharedItem);
}
