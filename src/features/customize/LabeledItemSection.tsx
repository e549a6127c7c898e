import {
  buildCreateEdit,
  buildUpdateEdit,
  getNextOrder,
  sortByOrder,
  type Row,
  type RowEdit,
  type User,
} from '@midpath/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button } from '@/components/ui';
import type { ItemFormProps, StarterPickerProps } from '@/features/cardItems';
import { usePaidFeature } from '@/features/subscription';
import { useSaveEdits } from '@/hooks';
import { useServices } from '@/services';
import { useUser } from '@/store';
import { SectionEditor } from './SectionEditor';

type LabeledCollection = 'targets' | 'activities';
type LabeledRow<Details> = Row<LabeledCollection> & Details;

interface LabeledItemSectionProps<Details> {
  section: LabeledCollection;
  rows: LabeledRow<Details>[];
  describeItem: (item: Details) => string;
  FormComponent: ComponentType<ItemFormProps<Details>>;
  StarterPicker: ComponentType<StarterPickerProps<Details>>;
  buildStarterEdits: (user: User, items: Details[], createId: () => string) => RowEdit[];
}

/** Edits targets or activities. A section that has never had an item offers the free starter items. */
export function LabeledItemSection<Details extends { label: string }>({
  section,
  rows,
  describeItem,
  FormComponent,
  StarterPicker,
  buildStarterEdits,
}: LabeledItemSectionProps<Details>): ReactElement {
  const { t } = useTranslation('customize');
  const { createId } = useServices();
  const user = useUser();
  const saveEdits = useSaveEdits();
  const hasHadItems = rows.length > 0;
  const access = usePaidFeature(hasHadItems ? 'customization' : 'starterItems');
  // A new item gets its id when the form opens, so that retrying a failed save cannot add it twice.
  const [form, setForm] = useState<{ id: string; row?: LabeledRow<Details> } | null>(null);
  const [starterItems, setStarterItems] = useState<Details[] | null>(null);

  function startAdding(): void {
    if (hasHadItems) setForm({ id: createId() });
    else setStarterItems([]);
  }

  async function saveItem(details: Details): Promise<void> {
    if (!form) return;
    const edit = form.row
      ? buildUpdateEdit(section, form.row, details)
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
      {starterItems && !hasHadItems && (
        <FormSheet
          title={t(`${section}.add`)}
          hasChanges={starterItems.length > 0}
          onClose={() => setStarterItems(null)}
          footer={
            <Button
              label={t('addToCard')}
              disabled={starterItems.length === 0}
              onPress={() => saveEdits(buildStarterEdits(user, starterItems, createId))}
            />
          }
        >
          <StarterPicker selectedItems={starterItems} onChange={setStarterItems} />
        </FormSheet>
      )}
    </>
  );
}
