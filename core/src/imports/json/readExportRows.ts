import type { Assessment } from '../../assessments/catalog';
import { isLocalDate } from '../../dates';
import { sanitizeJournalHtml } from '../../journal/html';
import { isCardCollection, type EditableCollection } from '../../rows/collections';
import { applyFieldDefaults } from '../../rows/defaults';
import { idField } from '../../rows/fields';
import { getRowName, SINGLETON_ROW_ID, type UntypedRow } from '../../rows/row';
import { isSupportedRow } from '../../rows/support';
import { findInvalidField } from '../../rows/validation';
import { hasVisibleCharacter } from '../../text';
import type { SkippedItem } from '../content';
import { isRecord } from './parseExportFile';

export interface ExportContext {
  /** The account that receives the rows. */
  uid: string;
  assessments: readonly Assessment[];
}

const NO_CHECK_INS: never[] = [];

/** Returns the values that replace what belongs to the exporting account or to the server. */
function getOverrides(collection: EditableCollection, row: UntypedRow, uid: string): object | null {
  switch (collection) {
    case 'skills':
      return { ownerId: uid };
    case 'entrySkills':
      return { voiceCheckIns: NO_CHECK_INS };
    case 'assessmentResponses':
      return { assignedBy: null, assignmentId: null };
    case 'journalEntries':
      return typeof row.body === 'string' ? { body: sanitizeJournalHtml(row.body) } : null;
    default:
      return null;
  }
}

/** Release 1.0 accepted a name of only invisible characters, which the schemas refuse. */
function replaceInvisibleName(row: UntypedRow): UntypedRow {
  const field = ['label', 'name', 'title', 'text'].find((name) => typeof row[name] === 'string');
  const name = field && (row[field] as string);
  return field && name && !hasVisibleCharacter(name) ? { ...row, [field]: '…' } : row;
}

function hasValidScore(row: UntypedRow, assessments: readonly Assessment[]): boolean {
  const answers = row.answers as number[];
  const items = assessments.find(({ id }) => id === row.assessmentId)?.items ?? [];
  return (
    answers.length === items.length &&
    answers.every((answer, index) => items[index]?.values.includes(answer)) &&
    answers.reduce((sum, answer) => sum + answer, 0) === row.total
  );
}

/** Checks what `firestore.rules` requires beyond the schema, so that no imported write is refused. */
function satisfiesRules(
  collection: EditableCollection,
  row: UntypedRow,
  { assessments }: ExportContext,
): boolean {
  // A card's ids are derived again from its date.
  if (isCardCollection(collection)) return true;
  if (!idField.isValidSync(row.id, { strict: true })) return false;
  switch (collection) {
    case 'cardSkills':
      return row.id === row.skillId;
    case 'meditationFavorites':
    case 'hiddenMeditations':
      return row.id === row.meditationId;
    case 'affirmationSchedules':
      return row.id === SINGLETON_ROW_ID;
    case 'assessmentResponses':
      return hasValidScore(row, assessments);
    default:
      return true;
  }
}

function describeInvalidRow(collection: EditableCollection, row: UntypedRow): SkippedItem {
  const name: unknown = getRowName(row);
  const isFromLaterRelease = row.id !== undefined && !isSupportedRow(collection, row);
  return {
    reason: isFromLaterRelease ? 'needsUpdate' : 'invalidRow',
    date: typeof row.date === 'string' && isLocalDate(row.date) ? row.date : undefined,
    excerpt: typeof name === 'string' ? name : undefined,
  };
}

/** Returns the valid rows of one exported collection that are not deleted, oldest first. */
export function readExportRows(
  collection: EditableCollection,
  exportedValue: unknown,
  context: ExportContext,
): { rows: UntypedRow[]; skippedItems: SkippedItem[] } {
  const isValidRow = (row: UntypedRow): boolean => !findInvalidField(collection, row);
  const rows: UntypedRow[] = [];
  const skippedItems: SkippedItem[] = [];
  for (const value of [exportedValue ?? []].flat()) {
    const exportedRow = applyFieldDefaults(collection, isRecord(value) ? value : {}) as UntypedRow;
    if (typeof exportedRow.deletedAt === 'number') continue;
    const overrides = getOverrides(collection, exportedRow, context.uid);
    const ownRow = overrides ? { ...exportedRow, ...overrides } : exportedRow;
    const row = isValidRow(ownRow) ? ownRow : replaceInvisibleName(ownRow);
    if (isValidRow(row) && satisfiesRules(collection, row, context)) rows.push(row);
    else skippedItems.push(describeInvalidRow(collection, row));
  }
  if (!isCardCollection(collection))
    rows.sort((left, right) => left.createdAt - right.createdAt || 0);
  return { rows, skippedItems };
}
