import {
  isEqualValue,
  MAX_SKILL_RATING,
  MAX_TARGET_RATING,
  scaleRating,
  type RatingConversion,
  type ScaleQuestion,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, OptionRow, Text, VStack } from '@/components/ui';
import { getSkillRatingLabel } from '@/i18n';
import { getColumnTitle } from './describeColumn';

interface ScaleQuestionCardProps {
  question: ScaleQuestion;
  conversion: RatingConversion | undefined;
  onChange: (conversion: RatingConversion) => void;
}

/** Where on the source scale an option's middle example lies. */
const EXAMPLE_PROPORTION = 0.6;

export function ScaleQuestionCard({
  question: { cause, columns, options },
  conversion,
  onChange,
}: ScaleQuestionCardProps): ReactElement {
  const { t } = useTranslation('dataImport');
  const title = t(`scales.questions.${cause}`);
  const isSkillScale = cause === 'skill' || cause === 'unstatedSkill';

  function describeOption(option: RatingConversion): { label: string; description: string } {
    if (option.type === 'tick') {
      const { rating } = option;
      return { label: getSkillRatingLabel(rating), description: t('scales.tick', { rating }) };
    }
    if (option.type === 'unchanged') {
      const max = isSkillScale ? MAX_SKILL_RATING : MAX_TARGET_RATING;
      return { label: t('scales.unchanged'), description: t('scales.unchangedHint', { max }) };
    }
    const { min, max } = option;
    const value = Math.round(min + (max - min) * EXAMPLE_PROPORTION);
    const rating = scaleRating(value, option, MAX_TARGET_RATING);
    return {
      label: t('scales.linear', { min, max }),
      description: t('scales.linearHint', { min, max, value, rating }),
    };
  }

  return (
    <Card>
      <VStack gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {columns.map(getColumnTitle).join(', ')}
        </Text>
      </VStack>
      <VStack role="radiogroup" aria-label={title} gap="sm">
        {options.map((option) => (
          <OptionRow
            key={JSON.stringify(option)}
            {...describeOption(option)}
            tone={isSkillScale ? 'success' : 'info'}
            isSelected={isEqualValue(option, conversion)}
            onPress={() => onChange(option)}
          />
        ))}
      </VStack>
    </Card>
  );
}
