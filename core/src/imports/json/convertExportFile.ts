import { assembleCards, type CardRows, type DiaryCard } from '../../card/assemble';
import { listItemAnswers, type CardAnswer } from '../../card/edits';
import { COLLECTIONS, EDITABLE_COLLECTIONS, isCardCollection } from '../../rows/collections';
import { OPTIONAL_FIELD_DEFAULTS } from '../../rows/defaults';
import { pickChangedFields } from '../../rows/edits';
import { ROW_SCHEMAS } from '../../rows/rowSchemas';
import type { ImportContent, ImportedCard, ImportItem, SkippedItem } from '../content';
import { pickFields } from '../fields';
import type { KnownItems } from '../knownItems';
import { mapItemIds, type ExportRows } from './mapItemIds';
import type { ExportFile } from './parseExportFile';
import { readExportDrafts, type DraftCheck } from './readExportDrafts';
import { readExportRows, type ExportContext } from './readExportRows';

interface ConversionContext extends ExportContext {
  knownItems: KnownItems;
  isJournalDraft: DraftCheck;
}

/** The fields of the user row that describe the account or the phone, and that the user did not write. */
const ACCOUNT_FIELDS = ['authId', 'timezone', 'onboardingDone'];

/** The fields in which sync records its own work. */
const SYNC_FIELDS = ['replacedAt', 'hasMergedText'];

function listUserFields(fields: object): string[] {
  return Object.keys(fields).filter((name) => !SYNC_FIELDS.includes(name));
}

function convertCard(card: DiaryCard): ImportedCard {
  const { date, entry } = card;
  const answers: CardAnswer[] = listItemAnswers(card);
  if (entry.mood !== null) answers.push({ type: 'mood', mood: entry.mood });
  if (entry.note?.trim()) answers.push({ type: 'note', note: entry.note });
  const defaults: Record<string, unknown> = OPTIONAL_FIELD_DEFAULTS.diaryEntries;
  const entryFields = pickChangedFields(pickFields(entry, listUserFields(defaults)), defaults);
  return { type: 'card', date, answers, entryFields };
}

function convertRows(rows: ExportRows): ImportItem[] {
  const otherItems = EDITABLE_COLLECTIONS.filter((name) => !isCardCollection(name)).flatMap(
    (collection) => {
      const fieldNames = listUserFields(ROW_SCHEMAS[collection].fields);
      const profileFields = fieldNames.filter((name) => !ACCOUNT_FIELDS.includes(name));
      return rows[collection].map((row): ImportItem =>
        collection === 'users'
          ? { type: 'profile', fields: pickFields(row, profileFields) }
          : { type: 'row', collection, id: row.id, fields: pickFields(row, fieldNames) },
      );
    },
  );
  return [...otherItems, ...assembleCards(rows as unknown as CardRows).map(convertCard)];
}

/** Returns all that the user wrote. It never reads an entitlement, grant, assignment or voice link. */
export function convertExportFile(file: ExportFile, context: ConversionContext): ImportContent {
  const results = EDITABLE_COLLECTIONS.map((collection) => ({
    collection,
    ...readExportRows(collection, file.collections[collection], context),
  }));
  const rows = Object.fromEntries(results.map(({ collection, rows }) => [collection, rows]));
  const laterCollections = Object.entries(file.collections)
    .filter(([name]) => !COLLECTIONS.some((collection) => collection === name))
    .filter(([, value]) => Array.isArray(value) && value.length > 0);
  const drafts = readExportDrafts(file.drafts, context.isJournalDraft);

  return {
    items: [...convertRows(mapItemIds(rows as ExportRows, context.knownItems)), ...drafts.items],
    skippedItems: [
      ...results.flatMap(({ skippedItems }) => skippedItems),
      ...laterCollections.map(([name]): SkippedItem => ({ reason: 'needsUpdate', excerpt: name })),
      ...drafts.skippedItems,
    ],
  };
}
