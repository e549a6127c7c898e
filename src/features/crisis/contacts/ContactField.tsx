import { MAX_CONTACT_LENGTH } from '@midpath/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui';

export function ContactField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactElement {
  const { t } = useTranslation('crisis');
  return (
    <FormTextField
      {...props}
      label={t('contact.field')}
      inputMode="tel"
      lengthLimit={MAX_CONTACT_LENGTH}
      errorMessages={{ phoneNumber: t('contact.invalid') }}
    />
  );
}
