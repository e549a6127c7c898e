import { MAX_STARTER_ITEM_COUNT } from '../../account/schemas';
import { STARTER_LIST_FIELDS } from '../../account/starterItems';
import { buildAnswerEdits } from '../../card/edits';
import type { ItemSection } from '../../card/itemEdits';
import type { DiaryEntry } from '../../card/schemas';
import type { EditableCollection } from '../../rows/collections';
import { OPTIONAL_FIELD_DEFAULTS } from '../../rows/defaults';
import { buildUpdateEdit, type RowEdit } from '../../rows/edits';
import { isEqualValue, isLiveRow, type UntypedRow } from '../../rows/row';
import { isSupportedRow } from '../../rows/support';
import { getAnswerRow } from '../answerRows';
import type { AccountReader, ImportedCard, ImportedRow, ImportItem } from '../content';
import { hasAnyField, hasSameContent } from '../fields';
import { listMissingAnswers } from './missingAnswers';
import { pickMissingProfileFields } from './planImport';

type Fields = Record<string, unknown>;

function buildEdit(collection: EditableCollection, row: UntypedRow, changes: Fields): RowEdit {
  return { collection, id: row.id, defaults: row, changes, isDeleted: null };
}

function buildCardEdits(card: ImportedCard, account: AccountReader): RowEdit[] {
  const entry = account.findRow('diaryEntries', card.date) as DiaryEntry | undefined;
  const answers = listMissingAnswers(card, account);
  if (answers.length === 0) return [];
  return buildAnswerEdits(card.date, entry, answers).map((edit) =>
    edit.collection === 'diaryEntries'
      ? { ...edit, changes: { ...edit.changes, ...card.entryFields } }
      : edit,
  );
}

function buildRowEdits({ collection, id, fields }: ImportedRow, account: AccountReader): RowEdit[] {
  const row = account.findRow(collection, id);
  if (!row) return [{ collection, id, defaults: fields, changes: fields, isDeleted: false }];
  const isRestorable = !isLiveRow(row) && hasSameContent(row, fields);
  return isRestorable ? [{ ...buildEdit(collection, row, {}), isDeleted: false }] : [];
}

/** The rules accept a starter item only if the user row lists its id, so both are saved together. */
function buildStarterItemEdits(item: ImportedRow, account: AccountReader): RowEdit[] {
  const field = STARTER_LIST_FIELDS[item.collection as ItemSection];
  const [user] = account.listRows('users');
  const ids = [...new Set([user?.[field] ?? [], item.starterIds ?? []].flat())];
  // The user can have added items since the import was planned.
  if (!user || ids.indexOf(item.id) >= MAX_STARTER_ITEM_COUNT) return [];
  return [
    buildUpdateEdit('users', user, { [field]: ids.slice(0, MAX_STARTER_ITEM_COUNT) }),
    ...buildRowEdits(item, account),
  ];
}

/** Returns the edits that add what the account still lacks of a planned `item`. A draft has none. */
export function buildImportEdits(item: ImportItem, account: AccountReader): RowEdit[] {
  if (item.type === 'card') return buildCardEdits(item, account);
  if (item.type === 'row')
    return item.starterIds ? buildStarterItemEdits(item, account) : buildRowEdits(item, account);
  const user = account.findRow('users', account.uid);
  const changes = item.type === 'profile' ? pickMissingProfileFields(item.fields, account) : {};
  return user && hasAnyField(changes) ? [buildEdit('users', user, changes)] : [];
}

/** Returns an edit that resets each field of `row` that still has its imported value. */
function buildResetEdit(
  collection: EditableCollection,
  row: UntypedRow,
  importedValues: Fields,
  defaults: Fields = {},
): RowEdit {
  const names = Object.keys(importedValues).filter(
    (name) => row[name] !== null && isEqualValue(row[name], importedValues[name]),
  );
  const changes = Object.fromEntries(names.map((name) => [name, defaults[name] ?? null]));
  // A count that the user has given since depends on "acted".
  if (row.count && !('count' in changes)) delete changes.acted;
  return buildEdit(collection, row, changes);
}

/** The card itself is not deleted, because that would also delete another phone's unseen answers. */
function buildCardUndoEdits(card: ImportedCard, account: AccountReader): RowEdit[] {
  const entry = account.findRow('diaryEntries', card.date);
  if (!entry || !isLiveRow(entry)) return [];
  const entryValues = { ...card.entryFields };
  const itemEdits: RowEdit[] = [];
  for (const answer of card.answers) {
    const { collection, id, values } = getAnswerRow(card.date, answer);
    const row = account.findRow(collection, id);
    const hasCheckIn = Array.isArray(row?.voiceCheckIns) && row.voiceCheckIns.length > 0;
    if (collection === 'diaryEntries') Object.assign(entryValues, values);
    else if (row && !hasCheckIn && isSupportedRow(collection, row))
      itemEdits.push(buildResetEdit(collection, row, values));
  }
  const { diaryEntries: entryDefaults } = OPTIONAL_FIELD_DEFAULTS;
  const entryEdit = buildResetEdit('diaryEntries', entry, entryValues, entryDefaults);
  const changedItemEdits = itemEdits.filter(({ changes }) => hasAnyField(changes));
  const hasChanges = hasAnyField(entryEdit.changes) || changedItemEdits.length > 0;
  return hasChanges ? [entryEdit, ...changedItemEdits] : [];
}

function buildRowUndoEdits(
  { collection, id, fields, starterIds }: ImportedRow,
  account: AccountReader,
): RowEdit[] {
  const row = account.findRow(collection, id);
  if (!row || !isLiveRow(row) || !hasSameContent(row, fields)) return [];
  // The allowance is never returned, so a starter item only leaves the card, and can be put back.
  if (starterIds) return [buildEdit(collection, row, { active: false })];
  return [{ ...buildEdit(collection, row, {}), isDeleted: true }];
}

/** Returns the edits that remove what a planned `item` added, except where it has been edited since. */
export function buildUndoEdits(item: ImportItem, account: AccountReader): RowEdit[] {
  if (item.type === 'card') return buildCardUndoEdits(item, account);
  if (item.type === 'row') return buildRowUndoEdits(item, account);
  const user = account.findRow('users', account.uid);
  if (item.type === 'draft' || !user) return [];
  return [buildResetEdit('users', user, item.fields)].filter(({ changes }) => hasAnyField(changes));
}
