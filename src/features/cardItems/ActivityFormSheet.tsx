import { yupResolver } from '@hookform/resolvers/yup';
import { activitySchema, type ActivityDetails } from '@midpath/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button, ChipGroup, FieldLabel, VStack } from '@/components/ui';
import { defineUniqueLabel } from './defineUniqueLabel';
import type { ItemFormProps } from './ItemFormProps';
import { LabelField } from './LabelField';

const INPUT_UNITS = ['toggle', 'minutes', 'hours'] as const;

export function ActivityFormSheet({
  item,
  otherLabels,
  onSubmit,
  onClose,
}: ItemFormProps<ActivityDetails>): ReactElement {
  const { t } = useTranslation(['cardItems', 'common']);
  const { control, handleSubmit, formState } = useForm<ActivityDetails>({
    resolver: yupResolver(
      activitySchema.pick(['unit', 'displayUnit']).shape({ label: defineUniqueLabel(otherLabels) }),
    ),
    defaultValues: {
      label: item?.label ?? '',
      unit: item?.unit ?? 'toggle',
      displayUnit: item?.displayUnit ?? null,
    },
  });
  const unit = useController({ control, name: 'unit' }).field;
  const displayUnit = useController({ control, name: 'displayUnit' }).field;

  function selectInputUnit(inputUnit: (typeof INPUT_UNITS)[number]): void {
    unit.onChange(inputUnit === 'toggle' ? 'toggle' : 'minutes');
    displayUnit.onChange(inputUnit === 'hours' ? 'hours' : null);
  }

  return (
    <FormSheet
      title={item ? t('activity.editTitle') : t('activity.newTitle')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={item ? t('common:save') : t('add')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit((details) => onSubmit(details))}
        />
      }
    >
      <LabelField control={control} name="label" hint={item && t('editHint')} />
      <VStack gap="sm">
        <FieldLabel>{t('activity.unit')}</FieldLabel>
        <ChipGroup
          label={t('activity.unit')}
          options={INPUT_UNITS.map((value) => ({
            value,
            label: t(`common:activityUnits.${value}`),
          }))}
          value={displayUnit.value ?? unit.value}
          onChange={selectInputUnit}
        />
      </VStack>
    </FormSheet>
  );
}
