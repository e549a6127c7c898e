import {
  buildFormEdit,
  sortByOrder,
  type ItemDetails,
  type ItemSection,
  type Row,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { AddItemsSheet, describeItem, ItemFormSheet } from '@/features/cardItems';
import { useSaveEdits } from '@/hooks';
import { useRows } from '@/store';
import { SectionEditor } from './SectionEditor';

/** Edits targets or activities. */
export function LabeledItemSection({ section }: { section: ItemSection }): ReactElement {
  const rows = useRows(section);
  const saveEdits = useSaveEdits();
  const [editedRow, setEditedRow] = useState<Row<ItemSection> | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  async function saveItem(row: Row<ItemSection>, fields: ItemDetails): Promise<void> {
    if (await saveEdits([buildFormEdit(section, row, { fields, shownFields: row })]))
      setEditedRow(null);
  }

  return (
    <>
      <SectionEditor
        section={section}
        items={sortByOrder(rows).map((row) => ({
          id: row.id,
          row,
          label: row.label,
          description: describeItem(row),
          onEdit: () => setEditedRow(row),
        }))}
        onAdd={() => setIsAdding(true)}
      />
      {editedRow && (
        <ItemFormSheet
          section={section}
          item={editedRow}
          otherLabels={rows.filter(({ id }) => id !== editedRow.id).map(({ label }) => label)}
          onSubmit={(details) => saveItem(editedRow, details)}
          onClose={() => setEditedRow(null)}
        />
      )}
      {isAdding && <AddItemsSheet section={section} onClose={() => setIsAdding(false)} />}
    </>
  );
}
