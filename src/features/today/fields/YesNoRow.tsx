import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, HStack } from '@/components/ui';
import { AnswerRow } from './AnswerRow';

interface YesNoRowProps {
  label: string;
  /** The accessible names of the two chips. */
  yesLabel: string;
  noLabel: string;
  value: boolean | null;
  /** Receives the tapped chip's answer, or null if that chip was selected. */
  onChange: (value: boolean | null) => void;
}

export function YesNoRow({
  label,
  yesLabel,
  noLabel,
  value,
  onChange,
}: YesNoRowProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <AnswerRow label={label}>
      <HStack role="radiogroup" aria-label={label} gap="sm">
        {[false, true].map((answer) => (
          <Chip
            key={String(answer)}
            role="radio"
            label={answer ? t('yes') : t('no')}
            aria-label={answer ? yesLabel : noLabel}
            isSelected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
          />
        ))}
      </HStack>
    </AnswerRow>
  );
}
