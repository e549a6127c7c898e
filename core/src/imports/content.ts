import type { CardAnswer } from '../card/edits';
import type { CollectionName, EditableCollection, Row } from '../rows/collections';
import type { UntypedRow } from '../rows/row';

export interface ImportedCard {
  type: 'card';
  date: string;
  /** No answer has a null value. */
  answers: CardAnswer[];
  /** The diary entry's optional fields that differ from their defaults. */
  entryFields: Record<string, unknown>;
}

export interface ImportedRow {
  type: 'row';
  collection: EditableCollection;
  id: string;
  fields: Record<string, unknown>;
  /** On a planned row that takes the starter allowance: the ids of all such rows of `collection`. */
  starterIds?: string[];
}

/** Fields of the user row. */
export interface ImportedProfile {
  type: 'profile';
  fields: Record<string, unknown>;
}

export interface ImportedDraft {
  type: 'draft';
  key: string;
  value: unknown;
}

/** One atomic part of an import. It is plain JSON, so that a plan can be stored. */
export type ImportItem = ImportedCard | ImportedRow | ImportedProfile | ImportedDraft;

export type SkipReason =
  | 'aboveHeader'
  | 'ambiguousDate'
  | 'deleted'
  | 'extraCells'
  | 'futureDate'
  | 'invalidDate'
  | 'invalidRow'
  | 'invalidValue'
  | 'limitReached'
  | 'missingDate'
  | 'needsSubscription'
  | 'needsUpdate'
  | 'repeatedAnswer'
  | 'unmappedMood'
  | 'unmatchedColumn';

/** A part of the file that is not imported, with whatever locates it for the user. */
export interface SkippedItem {
  reason: SkipReason;
  lineNumber?: number;
  date?: string;
  /** Text from the file, such as a heading and a cell. */
  excerpt?: string;
}

export type SkippedRow = SkippedItem & { lineNumber: number };

export interface ImportContent {
  items: ImportItem[];
  skippedItems: SkippedItem[];
}

/** The account that receives an import. Its rows include deleted ones and a later release's. */
export interface AccountReader {
  uid: string;
  findRow(collection: CollectionName, id: string): UntypedRow | undefined;
  listRows<Name extends CollectionName>(collection: Name): Row<Name>[];
  findDraft(key: string): unknown;
}

/** Returns the local date of a card or a dated row. */
export function getImportItemDate(item: ImportItem): string | undefined {
  if (item.type === 'card') return item.date;
  return item.type === 'row' ? (item.fields.date as string | undefined) : undefined;
}
