import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildCreateEdit,
  buildUpdateEdit,
  getNextOrder,
  MAX_SAFETY_PLAN_TEXT_LENGTH,
  safetyPlanItemFormSchema,
  type SafetyPlanItem,
  type SafetyPlanItemFormValues,
  type SafetyPlanStep,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button, FormTextField } from '@/components/ui';
import { useDeleteRow, useSaveEdits } from '@/hooks';
import { useServices } from '@/services';
import { useRows } from '@/store';
import { ContactField } from '../contacts/ContactField';

const STEPS_WITH_CONTACTS: SafetyPlanStep[] = ['distractions', 'supporters', 'professionals'];

interface PlanItemSheetProps {
  step: SafetyPlanStep;
  /** Absent for a new line. */
  item?: SafetyPlanItem;
  onClose: () => void;
}

export function PlanItemSheet({ step, item, onClose }: PlanItemSheetProps): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const planItems = useRows('safetyPlanItems');
  const [newItemId] = useState(() => createId());
  const { control, handleSubmit, formState } = useForm<SafetyPlanItemFormValues>({
    resolver: yupResolver(safetyPlanItemFormSchema),
    defaultValues: { text: item?.text ?? '', contact: item?.contact ?? '' },
  });

  async function saveItem({ text, contact }: SafetyPlanItemFormValues): Promise<void> {
    const fields = { text, contact: contact || null };
    const edit = item
      ? buildUpdateEdit('safetyPlanItems', item, fields)
      : buildCreateEdit('safetyPlanItems', newItemId, {
          ...fields,
          step,
          order: getNextOrder(planItems),
        });
    if (await saveEdits([edit])) onClose();
  }

  async function deleteItem(row: SafetyPlanItem): Promise<void> {
    if (await deleteRow('safetyPlanItems', row, t('plan.lineDeleted'))) onClose();
  }

  return (
    <FormSheet
      overline={t(`plan.steps.${step}.title`)}
      title={t('plan.lineTitle')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveItem)}
        />
      }
    >
      <FormTextField
        multiline
        control={control}
        name="text"
        autoFocus={!item}
        label={t(`plan.steps.${step}.question`)}
        placeholder={t(`plan.steps.${step}.placeholder`)}
        lengthLimit={MAX_SAFETY_PLAN_TEXT_LENGTH}
      />
      {STEPS_WITH_CONTACTS.includes(step) && <ContactField control={control} name="contact" />}
      {item && (
        <Button
          isCompact
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('plan.deleteLine')}
          onPress={() => deleteItem(item)}
        />
      )}
    </FormSheet>
  );
}
