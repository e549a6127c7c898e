import type { EditableCollection, Row, RowFields } from './collections';
import { isEqualValue } from './row';

/** A requested change to one row. Edits saved together reach the server together. */
export interface RowEdit {
  collection: EditableCollection;
  id: string;
  /** The row's fields if it does not exist yet. They never overwrite another phone's values. */
  defaults: Record<string, unknown>;
  changes: Record<string, unknown>;
  /** What the editor showed before `changes`, where a pull can have changed the row since. */
  shownFields?: Record<string, unknown>;
  /** Changes a field only if the server still has the value that this phone has, and deletes only an unchanged row. */
  isConditional?: boolean;
  /** Keeps a target's earlier rating if it is higher than the one in `changes`. With `isConditional`, undoes a raise. */
  isRaiseOnly?: boolean;
  /** False also restores a row that another phone deleted earlier. Null leaves that as it is. */
  isDeleted: boolean | null;
}

/** Changes a row whose id two phones can both derive, creating it from `defaults` if needed. */
export function buildUpsertEdit<Name extends EditableCollection>(
  collection: Name,
  id: string,
  defaults: RowFields<Name>,
  changes: Partial<RowFields<Name>>,
): RowEdit {
  return { collection, id, defaults, changes, isDeleted: false };
}

export function buildCreateEdit<Name extends EditableCollection>(
  collection: Name,
  id: string,
  fields: RowFields<Name>,
): RowEdit {
  return buildUpsertEdit(collection, id, fields, fields);
}

/** Changes `row`, and restores it if it is deleted. */
export function buildUpdateEdit<Name extends EditableCollection>(
  collection: Name,
  row: Row<Name>,
  changes: Partial<RowFields<Name>>,
): RowEdit {
  return { collection, id: row.id, defaults: { ...row }, changes, isDeleted: false };
}

/** Returns the entries of `fields` that differ from `shownFields`. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  shownFields: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) => !isEqualValue(value, shownFields[field as keyof Fields]),
    ),
  ) as Partial<Fields>;
}

/** Saves an editor that opened with `shownFields`. It writes only the `fields` that the user changed. */
export function buildFormEdit<Name extends EditableCollection>(
  collection: Name,
  row: Row<Name>,
  { fields, shownFields }: Record<'fields' | 'shownFields', Partial<RowFields<Name>>>,
): RowEdit {
  return {
    ...buildUpdateEdit(collection, row, pickChangedFields(fields, shownFields)),
    shownFields,
  };
}

/** Soft-deletes `row`. Its content is purged after `DELETED_ROW_RETENTION_MS`. */
export function buildDeleteEdit<Name extends EditableCollection>(
  collection: Name,
  row: Row<Name>,
): RowEdit {
  return { ...buildUpdateEdit(collection, row, {}), isDeleted: true };
}

export function buildRestoreEdit<Name extends EditableCollection>(
  collection: Name,
  row: Row<Name>,
): RowEdit {
  return buildUpdateEdit(collection, row, {});
}

type OrderedCollection =
  'cardSkills' | 'targets' | 'activities' | 'crisisItems' | 'safetyPlanItems';

/** Sets each row's `order` to its index in `orderedRows`. */
export function buildReorderEdits(
  collection: OrderedCollection,
  orderedRows: readonly Row<OrderedCollection>[],
): RowEdit[] {
  return orderedRows.flatMap((row, order) =>
    row.order === order
      ? []
      : [{ ...buildUpdateEdit(collection, row, { order }), isDeleted: null }],
  );
}
