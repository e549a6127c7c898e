import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'maxLength'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The schema's limit, for the message. The input is never truncated. */
  lengthLimit?: number;
  /** Messages by the name of the failed yup test. `required` and `max` have defaults. */
  errorMessages?: Record<string, string>;
}

/** A `TextField` bound to react-hook-form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  lengthLimit,
  errorMessages,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation('common');
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const messages: Record<string, string> = {
    required: t('validation.required'),
    max: t('validation.tooLong', { limit: lengthLimit, length: text.length }),
    ...errorMessages,
  };
  const error = fieldState.error && (messages[fieldState.error.type] ?? t('validation.invalid'));
  return (
    <TextField
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...props}
    />
  );
}
