import { MAX_WORKSHEET_RATING, type RatingStep } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, RatingScale, Text } from '@/components/ui';
import { useServices } from '@/services';
import type { FieldProps } from './FieldProps';

export function RatingField({ step, answer, onChange }: FieldProps<RatingStep>): ReactElement {
  const { t } = useTranslation('worksheets');
  const { haptics } = useServices();

  function setRating(rating: number | null): void {
    haptics.playFeedback('selection');
    onChange(rating === null ? undefined : { type: 'rating', rating });
  }

  return (
    <Card title={step.label}>
      <RatingScale
        tone="emotion"
        label={step.label}
        maxRating={MAX_WORKSHEET_RATING}
        value={answer?.type === 'rating' ? answer.rating : null}
        getRatingLabel={(rating) => t('form.rating', { label: step.label, rating })}
        onChange={setRating}
      />
      <HStack justify="space-between" gap="md">
        <Text variant="caption" tone="secondary">
          {step.lowLabel}
        </Text>
        <Text variant="caption" tone="secondary" align="right">
          {step.highLabel}
        </Text>
      </HStack>
    </Card>
  );
}
