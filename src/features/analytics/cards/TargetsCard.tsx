import {
  getTargetKey,
  MAX_TARGET_RATING,
  summarizeTarget,
  type CardTable,
  type TargetSeries,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Text } from '@/components/ui';
import { formatActedAnswer, i18n } from '@/i18n';
import { ActedMarkLegend } from '../charts/ActedMarkLegend';
import { RatingChart } from '../charts/RatingChart';
import { describeActedDays } from './describeActedDays';
import { AverageRating, describeRatings } from './ratingSummary';

function describeTargetDay(series: TargetSeries, dayIndex: number): string | null {
  const rating = series.ratings[dayIndex] ?? null;
  const acted = series.acted[dayIndex] ?? null;
  const parts = [
    rating !== null && i18n.t('analytics:targets.rating', { rating, maximum: MAX_TARGET_RATING }),
    acted !== null &&
      formatActedAnswer({ acted, count: series.counts[dayIndex] ?? null }).toLowerCase(),
  ];
  return parts.filter(Boolean).join(', ') || null;
}

export function TargetsCard({ table: { dates, targets } }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics');
  const [selectedKey, setSelectedKey] = useState<string>();
  const series = targets.find((target) => getTargetKey(target) === selectedKey) ?? targets[0];

  if (!series) {
    return (
      <Card title={t('targets.title')}>
        <Text tone="secondary">{t('targets.empty')}</Text>
      </Card>
    );
  }
  const target = summarizeTarget(series);
  const actedDays = describeActedDays(target);
  return (
    <Card title={t('targets.title')} accessory={t('targets.scale')}>
      <ChipGroup
        label={t('targets.title')}
        options={targets.map((option) => ({ value: getTargetKey(option), label: option.label }))}
        value={getTargetKey(series)}
        onChange={setSelectedKey}
      />
      {target.rating && <AverageRating {...target.rating} label={t('targets.average')} />}
      {actedDays !== null && <ActedMarkLegend text={actedDays} />}
      <RatingChart
        name={series.label}
        dailySummary={describeRatings(target.rating)}
        dates={dates}
        ratings={series.ratings}
        acted={series.acted}
        describeDay={(dayIndex) => describeTargetDay(series, dayIndex)}
      />
    </Card>
  );
}
