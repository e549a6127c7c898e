import {
  buildDeleteEdit,
  buildRestoreEdit,
  type EditableCollection,
  type Row,
} from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { useSaveEdits } from './useSaveEdits';
import { useToast } from './useToast';

type DeleteRow = <Name extends EditableCollection>(
  collection: Name,
  row: Row<Name>,
  message: string,
) => Promise<boolean>;

/** Returns a function that soft-deletes `row`, then shows `message` with Undo. It resolves with false if storage failed. */
export function useDeleteRow(): DeleteRow {
  const { t } = useTranslation('common');
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  return async (collection, row, message) => {
    if (!(await saveEdits([buildDeleteEdit(collection, row)]))) return false;
    const restoreRow = (): void => void saveEdits([buildRestoreEdit(collection, row)]);
    showToast({ message, action: { label: t('undo'), onPress: restoreRow } });
    return true;
  };
}
