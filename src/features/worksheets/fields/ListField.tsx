import { listTypedTexts, MAX_WORKSHEET_ITEM_COUNT, type ListStep } from '@midpath/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, Card, Text, VStack } from '@/components/ui';
import { spacing } from '@/theme';
import type { FieldProps } from './FieldProps';
import { LineField } from './LineField';

/** A field for each item. An item that is left empty is dropped on saving. */
export function ListField({ step, answer, onChange }: FieldProps<ListStep>): ReactElement {
  const { t } = useTranslation('worksheets');
  const items = answer ? listTypedTexts(answer) : [''];
  const [initialItemCount] = useState(items.length);
  const inputs = useRef<(TextInput | null)[]>([]);
  const isFull = items.length >= MAX_WORKSHEET_ITEM_COUNT;

  function setItem(itemIndex: number, text: string): void {
    onChange({
      type: 'list',
      items: items.map((item, index) => (index === itemIndex ? text : item)),
    });
  }

  function addItem(): void {
    const lastIndex = items.length - 1;
    if (items[lastIndex]?.trim() === '') inputs.current[lastIndex]?.focus();
    else if (!isFull) onChange({ type: 'list', items: [...items, ''] });
  }

  return (
    <Card title={step.label} style={{ paddingBottom: spacing.sm }}>
      <VStack gap="sm">
        {items.map((item, index) => (
          <LineField
            key={index}
            ref={(input) => void (inputs.current[index] = input)}
            label={t('form.item', { label: step.label, number: index + 1 })}
            value={item}
            autoFocus={index >= initialItemCount}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(text) => setItem(index, text)}
            onSubmitEditing={
              index < items.length - 1 ? () => inputs.current[index + 1]?.focus() : addItem
            }
          />
        ))}
        {isFull ? (
          <Text variant="caption" tone="secondary">
            {t('form.itemLimit', { limit: MAX_WORKSHEET_ITEM_COUNT })}
          </Text>
        ) : (
          <Button
            isCompact
            variant="plain"
            tone="info"
            icon="add"
            label={t('form.addItem')}
            style={{ alignSelf: 'flex-start', gap: spacing.xs, paddingLeft: 0 }}
            onPress={addItem}
          />
        )}
      </VStack>
    </Card>
  );
}
