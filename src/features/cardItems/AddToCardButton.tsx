import {
  buildItemAddEdits,
  MAX_CARD_SECTION_ITEM_COUNT,
  type CardItem,
  type ItemSectionState,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError } from '@/components/ui';
import { useSaveEdits } from '@/hooks';

interface ItemAddition {
  state: ItemSectionState;
  items: CardItem[];
}

/** Adds the items and calls `onAdded` at once: an edit that storage refuses stays on the card, with Retry. */
export function AddToCardButton({
  additions,
  onAdded,
}: {
  additions: ItemAddition[];
  onAdded: () => void;
}): ReactElement {
  const { t } = useTranslation('cardItems');
  const saveEdits = useSaveEdits();
  const isOverLimit = additions.some(
    ({ state, items }) =>
      state.rows.filter(({ active }) => active).length + items.length > MAX_CARD_SECTION_ITEM_COUNT,
  );

  function addItems(): void {
    onAdded();
    void saveEdits(additions.flatMap(({ state, items }) => buildItemAddEdits(state, items)));
  }

  return (
    <>
      {isOverLimit && <FieldError message={t('tooMany', { limit: MAX_CARD_SECTION_ITEM_COUNT })} />}
      <Button
        label={t('addToCard')}
        disabled={isOverLimit || additions.every(({ items }) => items.length === 0)}
        onPress={addItems}
      />
    </>
  );
}
