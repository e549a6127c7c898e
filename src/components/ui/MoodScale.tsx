import { MAX_MOOD } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { getMoodLabel } from '@/i18n';
import { RatingScale } from './RatingScale';

/** One mouth per mood, from 0 to 5. */
const MOUTH_PATHS = [
  'M5 19 Q12 10 19 19',
  'M5 18 Q12 12.5 19 18',
  'M5 17 Q12 15 19 17',
  'M5 16 Q12 18 19 16',
  'M5 15 Q12 20.5 19 15',
  'M5 14 Q12 23 19 14',
];

export function MoodFace({
  mood,
  color,
  size = 26,
}: {
  mood: number;
  color: string;
  size?: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={`M8 6v2.5 M16 6v2.5 ${MOUTH_PATHS[mood]}`}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function MoodScale({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (mood: number | null) => void;
}): ReactElement {
  const { t } = useTranslation('common');
  return (
    <RatingScale
      label={t('mood')}
      tone="info"
      maxRating={MAX_MOOD}
      value={value}
      onChange={onChange}
      getRatingLabel={(mood) => t('moodOption', { mood, label: getMoodLabel(mood) })}
      renderRating={(mood, color) => <MoodFace mood={mood} color={color} />}
    />
  );
}
