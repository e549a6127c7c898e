import type { ItemSection } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { AddToCardButton } from './AddToCardButton';
import { ItemPicker } from './ItemPicker';
import { EMPTY_SELECTION, listSelectedItems } from './itemSelection';
import { useItemSection } from './useItemSection';

export function AddItemsSheet({
  section,
  onClose,
}: {
  section: ItemSection;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('cardItems');
  const state = useItemSection(section);
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const items = listSelectedItems(state, selection);
  return (
    <FormSheet
      title={t(`choose.${section}`)}
      hasChanges={items.length + selection.ownItems.length > 0}
      onClose={onClose}
      footer={<AddToCardButton additions={[{ state, items }]} onAdded={onClose} />}
    >
      <ItemPicker state={state} selection={selection} onChange={setSelection} />
    </FormSheet>
  );
}
