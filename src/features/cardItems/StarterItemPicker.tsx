import { isDuplicateLabel, MAX_STARTER_ITEM_COUNT } from '@midpath/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow, SectionHeader, TextButton, VStack } from '@/components/ui';
import type { Tone } from '@/theme';
import type { ItemFormProps } from './ItemFormProps';

export interface StarterPickerProps<Details> {
  selectedItems: Details[];
  onChange: (selectedItems: Details[]) => void;
}

interface StarterItemPickerProps<Details> extends StarterPickerProps<Details> {
  suggestions: Details[];
  describeItem: (item: Details) => string;
  tone: Tone;
  FormComponent: ComponentType<ItemFormProps<Details>>;
}

/** Chooses up to `MAX_STARTER_ITEM_COUNT` items from suggestions or free text. */
export function StarterItemPicker<Details extends { label: string }>({
  selectedItems,
  onChange,
  suggestions,
  describeItem,
  tone,
  FormComponent,
}: StarterItemPickerProps<Details>): ReactElement {
  const { t } = useTranslation('cardItems');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const selectedLabels = selectedItems.map(({ label }) => label);
  const ownItems = selectedItems.filter(
    (item) => !suggestions.some(({ label }) => label === item.label),
  );
  const ownLabels = ownItems.map(({ label }) => label);
  const options = [
    ...ownItems,
    ...suggestions.filter(({ label }) => !isDuplicateLabel(label, ownLabels)),
  ];
  const isFull = selectedItems.length >= MAX_STARTER_ITEM_COUNT;

  return (
    <VStack gap="sm">
      <SectionHeader
        title={t('chosenCount', { count: selectedItems.length, limit: MAX_STARTER_ITEM_COUNT })}
        action={
          <TextButton label={t('addOwn')} disabled={isFull} onPress={() => setIsFormOpen(true)} />
        }
      />
      {options.map((option) => {
        const selectedItem = selectedItems.find(({ label }) => label === option.label);
        return (
          <OptionRow
            key={option.label}
            isCard
            role="checkbox"
            tone={tone}
            label={option.label}
            description={describeItem(selectedItem ?? option)}
            isSelected={selectedItem !== undefined}
            disabled={isFull && !selectedItem}
            onPress={() =>
              onChange(
                selectedItem
                  ? selectedItems.filter((item) => item !== selectedItem)
                  : [...selectedItems, option],
              )
            }
          />
        );
      })}
      {isFormOpen && (
        <FormComponent
          otherLabels={selectedLabels}
          onClose={() => setIsFormOpen(false)}
          onSubmit={(item) => {
            onChange([...selectedItems, item]);
            setIsFormOpen(false);
          }}
        />
      )}
    </VStack>
  );
}
