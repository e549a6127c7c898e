import { listTypedTexts, type TextStep } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, TextField } from '@/components/ui';
import type { FieldProps } from './FieldProps';

export function TextAnswerField({ step, answer, onChange }: FieldProps<TextStep>): ReactElement {
  const { t } = useTranslation('worksheets');
  const [text = ''] = listTypedTexts(answer);
  const isLabelInQuestion = step.question.startsWith(step.label);
  return (
    <Card title={isLabelInQuestion ? undefined : step.label}>
      <TextField
        multiline
        isLabelHidden
        // The screen scrolls instead of the field, which keeps the caret above the keyboard.
        scrollEnabled={false}
        label={step.label}
        placeholder={t('form.placeholder')}
        value={text}
        onChangeText={(newText) => onChange({ type: 'text', text: newText })}
      />
    </Card>
  );
}
