import { getChosenOptionIds, type ChoiceStep, type WorksheetOption } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack, OptionRow, VStack } from '@/components/ui';
import { useServices } from '@/services';
import type { FieldProps } from './FieldProps';

/** More options than this are shown as chips, which fit on one screen. */
const MAX_ROW_COUNT = 6;

export function ChoiceField({ step, answer, onChange }: FieldProps<ChoiceStep>): ReactElement {
  const { t } = useTranslation('worksheets');
  const { haptics } = useServices();
  const chosenIds = getChosenOptionIds(answer);
  const groupProps = {
    role: step.isMultiple ? 'group' : 'radiogroup',
    'aria-label': step.label,
    gap: 'sm',
  } as const;
  const role = step.isMultiple ? 'checkbox' : 'radio';

  function toggleOption({ id }: WorksheetOption): void {
    const otherIds = step.isMultiple ? chosenIds.filter((chosenId) => chosenId !== id) : [];
    haptics.playFeedback('selection');
    onChange({ type: 'choice', optionIds: chosenIds.includes(id) ? otherIds : [...otherIds, id] });
  }

  if (step.options.length > MAX_ROW_COUNT) {
    return (
      <Card title={step.label} accessory={step.isMultiple && t('form.chooseSeveral')}>
        <HStack wrap {...groupProps}>
          {step.options.map((option) => (
            <Chip
              key={option.id}
              role={role}
              tone="emotion"
              label={option.label}
              icon={chosenIds.includes(option.id) ? 'checkmark-circle' : 'ellipse-outline'}
              isSelected={chosenIds.includes(option.id)}
              onPress={() => toggleOption(option)}
            />
          ))}
        </HStack>
      </Card>
    );
  }
  return (
    <VStack {...groupProps}>
      {step.options.map((option) => (
        <OptionRow
          key={option.id}
          isCard
          role={role}
          label={option.label}
          description={option.description}
          isSelected={chosenIds.includes(option.id)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </VStack>
  );
}
