import { MAX_MOOD, type CardTable, type RatingStatistics } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui';
import { getMoodLabel } from '@/i18n';
import { DailyChart } from './DailyChart';
import { AverageRating, describeRatings } from './ratingSummary';

interface MoodCardProps {
  table: CardTable;
  statistics: RatingStatistics | null;
}

export function MoodCard({ table: { dates, moods }, statistics }: MoodCardProps): ReactElement {
  const { t } = useTranslation(['analytics', 'common']);

  function describeDay(dayIndex: number): string | null {
    const mood = moods[dayIndex] ?? null;
    return mood === null ? null : t('common:moodOption', { mood, label: getMoodLabel(mood) });
  }

  return (
    <Card title={statistics ? undefined : t('common:mood')}>
      {statistics && <AverageRating statistics={statistics} label={t('averageMood')} />}
      <DailyChart
        label={t('chartLabel', { label: t('common:mood'), dayCount: dates.length })}
        summary={describeRatings(statistics)}
        dates={dates}
        ratings={moods}
        maxRating={MAX_MOOD}
        describeDay={describeDay}
      />
    </Card>
  );
}
