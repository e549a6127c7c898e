import { compareMoodAverages, computeRatingStatistics, type CardTable } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui';
import { formatNumber, getMoodLabel } from '@/i18n';
import { RatingChart } from '../charts/RatingChart';
import { AverageRating, describeRatings } from './ratingSummary';

export function MoodCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation(['analytics', 'common']);
  const { dates, moods } = table;
  const statistics = computeRatingStatistics(moods);
  const averages = compareMoodAverages(table);

  function describeDay(dayIndex: number): string | null {
    const mood = moods[dayIndex] ?? null;
    return mood === null ? null : t('common:moodOption', { mood, label: getMoodLabel(mood) });
  }

  return (
    <Card title={statistics ? undefined : t('common:mood')}>
      {averages ? (
        <AverageRating
          average={averages.latest}
          change={null}
          label={t('latestMood', { firstAverage: formatNumber(averages.first, 1) })}
        />
      ) : (
        statistics && <AverageRating {...statistics} label={t('averageMood')} />
      )}
      <RatingChart
        name={t('common:mood')}
        dailySummary={describeRatings(statistics)}
        dates={dates}
        ratings={moods}
        describeDay={describeDay}
      />
    </Card>
  );
}
