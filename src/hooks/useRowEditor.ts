import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildFormEdit,
  type EditableCollection,
  type Row,
  type RowEdit,
  type RowFields,
} from '@midpath/core';
import { useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema, Schema } from 'yup';
import { useServices } from '@/services';
import { useRow } from '@/store';
import { useCloseScreen } from './useCloseScreen';
import { useDeleteRow } from './useDeleteRow';
import { useRequest } from './useRequest';
import { useSaveEdits } from './useSaveEdits';

interface RowEditorOptions<Name extends EditableCollection, Values extends FieldValues, Fields> {
  collection: Name;
  /** Undefined gives a new row a random id. */
  rowId: string | undefined;
  schema: Schema<Values>;
  getInitialValues: (row: Row<Name> | undefined) => Values;
  convertToFields: (values: Values) => Fields;
  /** Required unless the row always exists. */
  buildCreateEdits?: (id: string, fields: Fields) => RowEdit[];
  /** Return false to keep the form open, such as after opening the paywall. */
  canSave?: (fields: Fields, row: Row<Name> | undefined) => boolean;
  onSaved?: (fields: Fields) => void;
  /** Called once. It defaults to going back one screen. */
  onClose?: (outcome: 'saved' | 'deleted') => void;
}

export interface RowEditor<Name extends EditableCollection, Values extends FieldValues> {
  row: Row<Name> | undefined;
  isNewRow: boolean;
  control: Control<Values>;
  errors: FieldErrors<Values>;
  /** Pass it to `DiscardChangesGuard` or `FormSheet`. */
  hasChanges: boolean;
  isSaving: boolean;
  saveRow: () => void;
  /** Soft-deletes the row, and shows `message` with Undo. */
  deleteRow: (message: string) => void;
}

/** A form for one row. It writes only the fields that the user changed, so another phone's edit survives. */
export function useRowEditor<
  Name extends EditableCollection,
  Values extends FieldValues,
  Fields extends Partial<RowFields<Name>>,
>(options: RowEditorOptions<Name, Values, Fields>): RowEditor<Name, Values> {
  const { collection, convertToFields, onClose } = options;
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const deleteWithUndo = useDeleteRow();
  const { isClosing, closeScreen } = useCloseScreen();
  // Fixed, so that saving again after a storage failure does not create a second row.
  const [id] = useState(() => options.rowId ?? createId());
  const loadedRow = useRow(collection, id);
  const [initialRow] = useState(loadedRow);
  const [initialValues] = useState(() => options.getInitialValues(initialRow));
  const row = loadedRow ?? initialRow;
  const { control, handleSubmit, formState } = useForm<Values>({
    resolver: yupResolver(options.schema as AnyObjectSchema) as Resolver<Values>,
    defaultValues: initialValues as DefaultValues<Values>,
  });

  function closeEditor(outcome: 'saved' | 'deleted'): void {
    closeScreen(onClose && (() => onClose(outcome)));
  }

  function buildEdits(fields: Fields): RowEdit[] {
    if (initialRow && row)
      return [
        buildFormEdit(collection, row, { fields, shownFields: convertToFields(initialValues) }),
      ];
    if (!options.buildCreateEdits)
      throw new Error(`buildCreateEdits is required for a new row of collection=${collection}`);
    return options.buildCreateEdits(id, fields);
  }

  const saveRequest = useRequest<[]>(
    handleSubmit(async (values) => {
      const fields = convertToFields(values);
      if (isClosing || options.canSave?.(fields, row) === false) return;
      if (!(await saveEdits(buildEdits(fields)))) return;
      options.onSaved?.(fields);
      closeEditor('saved');
    }),
  );
  const deleteRequest = useRequest(async (message: string) => {
    if (row && (await deleteWithUndo(collection, row, message))) closeEditor('deleted');
  });

  return {
    row,
    isNewRow: initialRow === undefined,
    control,
    errors: formState.errors,
    hasChanges: formState.isDirty && !isClosing,
    isSaving: saveRequest.isPending,
    saveRow: () => void saveRequest.run(),
    deleteRow: (message) => void deleteRequest.run(message),
  };
}
