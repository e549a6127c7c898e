import { assembleCards, assembleDeletedCards, type CardRows } from '../../card/assemble';
import {
  getImportItemDate,
  type AccountReader,
  type ImportContent,
  type ImportedCard,
  type ImportItem,
  type SkippedItem,
} from '../content';
import { filterFields, hasAnyField } from '../fields';
import { groupByKey } from '../groupByKey';
import { buildNoteEntries } from './noteEntries';
import { planCard, type CardPlan } from './planCard';
import { planRows, type RowPlanContext } from './planRows';

export interface PlanContext extends Omit<RowPlanContext, 'profileFields'> {
  today: string;
  /** The title of a journal entry that is made from a note. */
  noteEntryTitle: string;
}

/** `items` holds only what the account lacks, so it is also the record of what an undo removes. */
export interface ImportPlan extends ImportContent {
  /** The file's answers and rows for which the account has its own. */
  existingCount: number;
  /** The notes that become journal entries. */
  displacedNoteCount: number;
}

function planCards(cards: readonly ImportedCard[], account: AccountReader): CardPlan[] {
  const rows: CardRows = {
    diaryEntries: account.listRows('diaryEntries'),
    entryTargets: account.listRows('entryTargets'),
    entrySkills: account.listRows('entrySkills'),
    entryActivities: account.listRows('entryActivities'),
  };
  const existingCards = new Map(assembleCards(rows).map((card) => [card.date, card]));
  const deletedDates = new Set(assembleDeletedCards(rows).map(({ date }) => date));
  return cards.map((card) => {
    const { date } = card;
    if (!deletedDates.has(date)) return planCard(card, existingCards.get(date), account);
    // Writing to a deleted card would restore it.
    return {
      card: { ...card, answers: [] },
      displacedNote: undefined,
      existingAnswerCount: 0,
      skippedItems: [{ reason: 'deleted', date }],
    };
  });
}

/** Returns the values of `fields` for which the user row has none. */
export function pickMissingProfileFields(
  fields: Record<string, unknown>,
  account: AccountReader,
): Record<string, unknown> {
  const user = account.findRow('users', account.uid);
  return filterFields(fields, (name, value) => value !== null && user?.[name] === null);
}

function planProfileAndDrafts(items: readonly ImportItem[], account: AccountReader): ImportItem[] {
  return items.flatMap((item): ImportItem[] => {
    if (item.type === 'draft') return account.findDraft(item.key) === undefined ? [item] : [];
    if (item.type !== 'profile') return [];
    const fields = pickMissingProfileFields(item.fields, account);
    return hasAnyField(fields) ? [{ type: 'profile', fields }] : [];
  });
}

/** Decides what `content` adds to the account. Cards come last, the latest first. */
export function planImport(content: ImportContent, context: PlanContext): ImportPlan {
  const { account, today, noteEntryTitle } = context;
  const isFuture = (item: ImportItem): boolean => (getImportItemDate(item) ?? today) > today;
  // A template has rows for days that nobody has filled in.
  const filledItems = content.items.filter(
    (item) => item.type !== 'card' || item.answers.length > 0,
  );
  const items = filledItems.filter((item) => !isFuture(item));

  const cardPlans = planCards(
    items.filter((item) => item.type === 'card'),
    account,
  );
  const cards = cardPlans
    .map(({ card }) => card)
    .filter(({ answers }) => answers.length > 0)
    .sort((left, right) => (left.date < right.date ? 1 : -1));
  const noteEntries = cardPlans.flatMap(({ card, displacedNote }) =>
    displacedNote ? buildNoteEntries(card.date, displacedNote, noteEntryTitle) : [],
  );

  const rowsByCollection = groupByKey(
    [...items.filter((item) => item.type === 'row'), ...noteEntries],
    ({ collection }) => collection,
  );
  const profileFields = items.find((item) => item.type === 'profile')?.fields ?? {};
  const rowPlans = Array.from(rowsByCollection, ([name, rows]) =>
    planRows(name, rows, { ...context, profileFields }),
  );
  const rows = rowPlans.flatMap((rowPlan) => rowPlan.rows);
  const noteEntryIds = new Set(noteEntries.map(({ id }) => id));

  return {
    items: [...planProfileAndDrafts(items, account), ...rows, ...cards],
    skippedItems: [
      ...content.skippedItems,
      ...filledItems
        .filter(isFuture)
        .map((item): SkippedItem => ({ reason: 'futureDate', date: getImportItemDate(item) })),
      ...[...cardPlans, ...rowPlans].flatMap(({ skippedItems }) => skippedItems),
    ],
    existingCount:
      cardPlans.reduce((sum, { existingAnswerCount }) => sum + existingAnswerCount, 0) +
      rowPlans.reduce((sum, { existingRowCount }) => sum + existingRowCount, 0),
    displacedNoteCount: rows.filter(({ id }) => noteEntryIds.has(id)).length,
  };
}
