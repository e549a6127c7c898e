import { MAX_COACHING_HOURS_LENGTH, type SafetyPlanItemFormValues } from '@midpath/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SwitchRow } from '@/components/ui';

export function CoachingFields({
  control,
}: {
  control: Control<SafetyPlanItemFormValues>;
}): ReactElement {
  const { t } = useTranslation('crisis');
  const isTherapist = useController({ control, name: 'isTherapist' }).field;
  return (
    <>
      <SwitchRow
        title={t('coaching.isTherapist')}
        subtitle={t('coaching.isTherapistHint')}
        isOn={isTherapist.value}
        onChange={isTherapist.onChange}
      />
      {isTherapist.value && (
        <FormTextField
          control={control}
          name="coachingHours"
          label={t('coaching.hoursField')}
          placeholder={t('coaching.hoursPlaceholder')}
          lengthLimit={MAX_COACHING_HOURS_LENGTH}
        />
      )}
    </>
  );
}
