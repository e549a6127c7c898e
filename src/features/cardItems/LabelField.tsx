import { MAX_LABEL_LENGTH } from '@midpath/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui';

/** The input for a field that `defineUniqueLabel` validates. */
export function LabelField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPath<Values>;
  hint?: string;
}): ReactElement {
  const { t } = useTranslation(['cardItems', 'common']);
  return (
    <FormTextField
      {...props}
      label={t('name')}
      lengthLimit={MAX_LABEL_LENGTH}
      errorMessages={{ duplicate: t('common:validation.duplicate') }}
      returnKeyType="done"
    />
  );
}
