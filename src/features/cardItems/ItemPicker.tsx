import { getItemAllowance, isCustomization, type ItemSectionState } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text, TextButton } from '@/components/ui';
import { usePaidFeature } from '@/hooks';
import { ItemChips } from './ItemChips';
import { ItemFormSheet } from './ItemFormSheet';
import {
  addOwnItem,
  listItemOptions,
  selectIds,
  toggleId,
  type ItemSelection,
} from './itemSelection';

interface ItemPickerProps {
  state: ItemSectionState;
  selection: ItemSelection;
  onChange: (selection: ItemSelection) => void;
}

/** Offers the built-in items that the section lacks, then free text. Past the allowance, they lead to the paywall. */
export function ItemPicker({ state, selection, onChange }: ItemPickerProps): ReactElement {
  const { t } = useTranslation('cardItems');
  const { runIfUnlocked } = usePaidFeature('customization');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { selectedIds, ownItems } = selection;
  const options = listItemOptions(state, selection);
  const standardItems = options.filter(({ id }) => !isCustomization(state, id));
  const allowance = getItemAllowance(state);
  const usedCount = selectedIds.filter((id) => isCustomization(state, id)).length;
  const isAllowanceUsed = usedCount >= allowance;

  function isLocked(id: string): boolean {
    return isAllowanceUsed && isCustomization(state, id) && !selectedIds.includes(id);
  }

  function handlePress(id: string): void {
    const toggleItem = (): void =>
      onChange({ ...selection, selectedIds: toggleId(selectedIds, id) });
    if (isLocked(id)) runIfUnlocked(toggleItem);
    else toggleItem();
  }

  function openForm(): void {
    setIsFormOpen(true);
  }

  const chipProps = {
    hasGroupTitles: state.section === 'targets',
    isSelected: (id: string) => selectedIds.includes(id),
    isLocked,
    onPress: handlePress,
  };
  return (
    <>
      {standardItems.length > 0 && (
        <Card
          title={t('standardCard.name')}
          titleSuffix={t('standardCard.alwaysFree')}
          accessory={
            <TextButton
              label={t('standardCard.selectAll')}
              onPress={() =>
                onChange(
                  selectIds(
                    selection,
                    standardItems.map(({ id }) => id),
                  ),
                )
              }
            />
          }
        >
          <ItemChips items={standardItems} {...chipProps} />
        </Card>
      )}
      <Card
        title={t(`more.${state.section}`)}
        accessory={
          allowance > 0 &&
          allowance < Infinity &&
          t('allowance.count', { count: usedCount, limit: allowance })
        }
      >
        {allowance < Infinity && (
          <Text variant="label" font="regular" tone="secondary">
            {t('allowance.explanation', { count: allowance })}
          </Text>
        )}
        <ItemChips items={options.filter((item) => !standardItems.includes(item))} {...chipProps} />
        <Button
          isCompact
          variant="tinted"
          tone="info"
          icon={isAllowanceUsed ? 'lock-closed-outline' : 'create-outline'}
          label={t('addOwn')}
          onPress={isAllowanceUsed ? () => runIfUnlocked(openForm) : openForm}
        />
      </Card>
      {isFormOpen && (
        <ItemFormSheet
          section={state.section}
          otherLabels={[...state.rows, ...ownItems].map(({ label }) => label)}
          onClose={() => setIsFormOpen(false)}
          onSubmit={(details) => {
            onChange(addOwnItem(state, selection, details));
            setIsFormOpen(false);
          }}
        />
      )}
    </>
  );
}
