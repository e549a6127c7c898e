import { buildCreateEdit, buildFormEdit, getNextOrder, sortByOrder, type Row } from '@midpath/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StarterItemSheet, type ItemFormProps } from '@/features/cardItems';
import { usePaidFeature, useSaveEdits } from '@/hooks';
import { useServices } from '@/services';
import { SectionEditor } from './SectionEditor';

type LabeledCollection = 'targets' | 'activities';
type LabeledRow<Details> = Row<LabeledCollection> & Details;

interface LabeledItemSectionProps<Details> {
  section: LabeledCollection;
  rows: LabeledRow<Details>[];
  describeItem: (item: Details) => string;
  FormComponent: ComponentType<ItemFormProps<Details>>;
}

/** Edits targets or activities. A section that has never had an item offers the free starter items. */
export function LabeledItemSection<Details extends { label: string }>({
  section,
  rows,
  describeItem,
  FormComponent,
}: LabeledItemSectionProps<Details>): ReactElement {
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const hasHadItems = rows.length > 0;
  const access = usePaidFeature(hasHadItems ? 'customization' : 'starterItems');
  // A new item gets its id when the form opens, so that retrying a failed save cannot add it twice.
  const [form, setForm] = useState<{ id: string; row?: LabeledRow<Details> } | null>(null);
  const [isChoosingStarters, setIsChoosingStarters] = useState(false);

  function startAdding(): void {
    if (hasHadItems) setForm({ id: createId() });
    else setIsChoosingStarters(true);
  }

  async function saveItem(details: Details): Promise<void> {
    if (!form) return;
    const edit = form.row
      ? buildFormEdit(section, form.row, { fields: details, shownFields: form.row })
      : buildCreateEdit(section, form.id, { ...details, active: true, order: getNextOrder(rows) });
    if (await saveEdits([edit])) setForm(null);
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
          onEdit: () => setForm({ id: row.id, row }),
        }))}
        isAddLocked={!access.isUnlocked}
        onAdd={() => access.runIfUnlocked(startAdding)}
      />
      {form && (
        <FormComponent
          item={form.row}
          otherLabels={rows.filter(({ id }) => id !== form.id).map(({ label }) => label)}
          onSubmit={saveItem}
          onClose={() => setForm(null)}
        />
      )}
      {isChoosingStarters && (
        <StarterItemSheet section={section} onClose={() => setIsChoosingStarters(false)} />
      )}
    </>
  );
}
