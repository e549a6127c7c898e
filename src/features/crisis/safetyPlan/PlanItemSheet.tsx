import {
  buildCreateEdit,
  getNextOrder,
  isTherapistLine,
  MAX_SAFETY_PLAN_TEXT_LENGTH,
  safetyPlanItemFormSchema,
  type SafetyPlanItem,
  type SafetyPlanItemFormValues,
  type SafetyPlanStep,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button, FormTextField } from '@/components/ui';
import { useRowEditor } from '@/hooks';
import { useRows } from '@/store';
import { ContactField } from '../contacts/ContactField';
import { CoachingFields } from './CoachingFields';

const STEPS_WITH_CONTACTS: SafetyPlanStep[] = ['distractions', 'supporters', 'professionals'];

interface PlanItemSheetProps {
  step: SafetyPlanStep;
  /** Absent for a new line. */
  item?: SafetyPlanItem;
  onClose: () => void;
}

export function PlanItemSheet({ step, item, onClose }: PlanItemSheetProps): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const planItems = useRows('safetyPlanItems');
  const { control, ...editor } = useRowEditor({
    collection: 'safetyPlanItems',
    rowId: item?.id,
    schema: safetyPlanItemFormSchema,
    getInitialValues: (row): SafetyPlanItemFormValues => ({
      text: row?.text ?? '',
      contact: row?.contact ?? '',
      isTherapist: row
        ? isTherapistLine(row)
        : step === 'professionals' && !planItems.some(isTherapistLine),
      coachingHours: row?.coachingHours ?? '',
    }),
    convertToFields: (values) => ({
      ...values,
      contact: values.contact || null,
      coachingHours: values.coachingHours || null,
    }),
    buildCreateEdits: (id, fields) => [
      buildCreateEdit('safetyPlanItems', id, { ...fields, step, order: getNextOrder(planItems) }),
    ],
    onClose,
  });

  return (
    <FormSheet
      overline={t(`plan.steps.${step}.title`)}
      title={t('plan.lineTitle')}
      hasChanges={editor.hasChanges}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} isLoading={editor.isSaving} onPress={editor.saveRow} />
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
      {step === 'professionals' && <CoachingFields control={control} />}
      {item && (
        <Button
          isCompact
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('plan.deleteLine')}
          onPress={() => editor.deleteRow(t('plan.lineDeleted'))}
        />
      )}
    </FormSheet>
  );
}
