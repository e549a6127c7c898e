import { MAX_TARGET_RATING, type RightNowSubject } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingRow } from '@/components/ui';
import { useServices } from '@/services';
import { TARGET_GROUP_TONES, type Tone } from '@/theme';

export const SUBJECT_TONES: Record<RightNowSubject['group'], Tone> = {
  emotion: TARGET_GROUP_TONES.emotions,
  urge: TARGET_GROUP_TONES.urges,
  conflict: 'info',
};

interface StrengthRowProps {
  subject: RightNowSubject;
  strength: number | null;
  onChange: (strength: number) => void;
}

/** A second tap on the chosen strength reports it again, and does not clear it. */
export function StrengthRow({ subject, strength, onChange }: StrengthRowProps): ReactElement {
  const { t } = useTranslation('rightNow');
  const { haptics } = useServices();
  return (
    <RatingRow
      label={t('strength')}
      maxRating={MAX_TARGET_RATING}
      tone={SUBJECT_TONES[subject.group]}
      value={strength}
      getRatingLabel={(rating) => t('strengthOption', { strength: rating })}
      onChange={(rating) => {
        haptics.playFeedback('selection');
        onChange(rating ?? strength ?? 0);
      }}
    />
  );
}
