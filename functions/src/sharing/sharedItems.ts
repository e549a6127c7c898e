import {
  addDays,
  applyFieldDefaults,
  CARD_ITEM_COLLECTIONS,
  ENTRY_COLLECTIONS,
  type DatedCollection,
  type SharedItem,
  type ShareScope,
} from '@midpath/core';
import type { DocumentData } from 'firebase-admin/firestore';
import { getRowCollection } from '../shared/rows';
import { createSharingError } from './errors';
import type { TransactionContext } from './SharingContext';
import { splitIntoChunks } from './splitIntoChunks';

/** Bounds the memory in use: the largest card has 225 answers a day. */
const DAYS_PER_READ = 15;
/** Per collection. It is several times what the app can write in `DAYS_PER_READ` days. */
const MAX_ROWS_PER_READ = 5000;

/** Splits ascending `dates` into groups that each span at most `DAYS_PER_READ` days. */
export function splitIntoReads(dates: readonly string[]): string[][] {
  const groups: string[][] = [];
  let nextGroupDate = '';
  for (const date of dates) {
    if (date >= nextGroupDate) {
      groups.push([]);
      nextGroupDate = addDays(date, DAYS_PER_READ);
    }
    groups.at(-1)?.push(date);
  }
  return groups;
}

/** Leaves out the fields that only sync uses. */
export function convertToSharedRow(
  collection: DatedCollection,
  { syncedAt, fieldUpdatedAt, writeToken, textEditIds, lastRaise, ...row }: DocumentData,
): DocumentData {
  return applyFieldDefaults(collection, row);
}

/** Reads the whole range that `dates` span, which must not be empty. */
async function listLiveRowsOnDates(
  { database, transaction }: TransactionContext,
  uid: string,
  collection: DatedCollection,
  dates: readonly string[],
): Promise<DocumentData[]> {
  const sortedDates = [...dates].sort();
  const { docs } = await transaction.get(
    getRowCollection(database, uid, collection)
      .where('deletedAt', '==', null)
      .where('date', '>=', sortedDates.at(0))
      .where('date', '<=', sortedDates.at(-1))
      .orderBy('date', 'desc')
      .limit(MAX_ROWS_PER_READ + 1),
  );
  if (docs.length > MAX_ROWS_PER_READ) throw createSharingError('tooManyRows');
  return docs
    .map((document) => convertToSharedRow(collection, document.data()))
    .filter(({ date }) => dates.includes(date));
}

async function loadCards(
  context: TransactionContext,
  uid: string,
  entries: DocumentData[],
): Promise<DocumentData[]> {
  const dates = entries.map(({ date }) => date);
  const [targets = [], skills = [], activities = []] = await Promise.all(
    CARD_ITEM_COLLECTIONS.map((collection) => listLiveRowsOnDates(context, uid, collection, dates)),
  );
  return entries.map((entry) => ({
    date: entry.date,
    entry,
    targets: targets.filter(({ date }) => date === entry.date),
    skills: skills.filter(({ date }) => date === entry.date),
    activities: activities.filter(({ date }) => date === entry.date),
  }));
}

/** Returns one item per entry. A card has every answer row that a live link can read. */
export async function loadSharedItems<Scope extends ShareScope>(
  context: TransactionContext,
  uid: string,
  scope: Scope,
  entries: DocumentData[],
): Promise<SharedItem<Scope>[]> {
  if (ENTRY_COLLECTIONS[scope] !== 'diaryEntries')
    return entries.map((entry) => ({ date: entry.date, entry })) as SharedItem<Scope>[];

  const cards = [];
  for (const chunk of splitIntoChunks(entries, DAYS_PER_READ))
    cards.push(...(await loadCards(context, uid, chunk)));
  return cards as SharedItem<Scope>[];
}

/** Returns the client's current items on one group of `splitIntoReads`. */
export async function loadItemsOnDates(
  context: TransactionContext,
  uid: string,
  scope: ShareScope,
  dates: readonly string[],
): Promise<SharedItem[]> {
  const entries = await listLiveRowsOnDates(context, uid, ENTRY_COLLECTIONS[scope], dates);
  return loadSharedItems(context, uid, scope, entries);
}
