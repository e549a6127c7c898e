import { yupResolver } from '@hookform/resolvers/yup';
import { TARGET_KINDS, targetSchema, type TargetDetails } from '@midpath/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button, ChipGroup, FieldLabel, SwitchRow, Text, VStack } from '@/components/ui';
import { defineUniqueLabel } from './defineUniqueLabel';
import type { ItemFormProps } from './ItemFormProps';
import { LabelField } from './LabelField';

export function TargetFormSheet({
  item,
  otherLabels,
  onSubmit,
  onClose,
}: ItemFormProps<TargetDetails>): ReactElement {
  const { t } = useTranslation(['cardItems', 'common']);
  const { control, handleSubmit, formState } = useForm<TargetDetails>({
    resolver: yupResolver(
      targetSchema
        .pick(['kind', 'isSafetyRelated', 'isTherapyInterfering'])
        .shape({ label: defineUniqueLabel(otherLabels) }),
    ),
    defaultValues: {
      label: item?.label ?? '',
      kind: item?.kind ?? 'urge',
      isSafetyRelated: item?.isSafetyRelated ?? false,
      isTherapyInterfering: item?.isTherapyInterfering ?? false,
    },
  });
  const kind = useController({ control, name: 'kind' }).field;
  const isSafetyRelated = useController({ control, name: 'isSafetyRelated' }).field;
  const isTherapyInterfering = useController({ control, name: 'isTherapyInterfering' }).field;

  return (
    <FormSheet
      title={item ? t('target.editTitle') : t('target.newTitle')}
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
        <FieldLabel>{t('target.kind')}</FieldLabel>
        <ChipGroup
          label={t('target.kind')}
          options={TARGET_KINDS.map((value) => ({
            value,
            label: t(`common:targetKinds.${value}`),
          }))}
          value={kind.value}
          onChange={kind.onChange}
        />
        <Text variant="caption" tone="secondary">
          {t('target.kindHint')}
        </Text>
      </VStack>
      <VStack>
        <SwitchRow
          title={t('target.safetyRelated')}
          subtitle={t('target.safetyRelatedHint')}
          isOn={isSafetyRelated.value}
          onChange={isSafetyRelated.onChange}
        />
        <SwitchRow
          title={t('target.therapyInterfering')}
          subtitle={t('target.therapyInterferingHint')}
          isOn={isTherapyInterfering.value}
          onChange={isTherapyInterfering.onChange}
        />
      </VStack>
    </FormSheet>
  );
}
