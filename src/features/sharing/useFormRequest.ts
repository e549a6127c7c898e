import { isEqualValue } from '@midpath/core';
import { useState } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useRequest } from '@/hooks';

interface FormRequest {
  submitForm: () => void;
  isPending: boolean;
  /** The failure of the last request, until the user changes what it sent. */
  error: Error | null;
}

export function useFormRequest<Input extends FieldValues, Values>(
  { control, handleSubmit }: UseFormReturn<Input, unknown, Values>,
  sendRequest: (values: Values) => Promise<unknown>,
): FormRequest {
  const { run, isPending, error } = useRequest(sendRequest);
  const input = useWatch({ control });
  const [submittedInput, setSubmittedInput] = useState<unknown>();
  const submitValidForm = handleSubmit((values) => {
    setSubmittedInput(input);
    return run(values);
  });
  return {
    submitForm: () => void submitValidForm(),
    isPending,
    error: isEqualValue(input, submittedInput) ? error : null,
  };
}
