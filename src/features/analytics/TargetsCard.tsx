import {
  MAX_TARGET_RATING,
  type CardTable,
  type TargetAnalytics,
  type TargetSeries,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChipGroup, HStack, Text } from '@/components/ui';
import { i18n } from '@/i18n';
import { createStyleHook, spacing } from '@/theme';
import { DailyChart } from './DailyChart';
import { AverageRating, describeRatings } from './ratingSummary';

interface TargetsCardProps {
  table: CardTable;
  targets: TargetAnalytics[];
}

function describeTargetDay({ ratings, acted }: TargetSeries, dayIndex: number): string | null {
  const rating = ratings[dayIndex];
  const parts = [
    rating !== null && i18n.t('analytics:targets.rating', { rating, maximum: MAX_TARGET_RATING }),
    acted[dayIndex] === true && i18n.t('analytics:targets.acted'),
    acted[dayIndex] === false && i18n.t('analytics:targets.notActed'),
  ];
  return parts.filter(Boolean).join(', ') || null;
}

export function TargetsCard({ table, targets }: TargetsCardProps): ReactElement {
  const { t } = useTranslation('analytics');
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string>();
  const target = targets.find(({ targetId }) => targetId === selectedId) ?? targets[0];
  const series = table.targets.find(({ targetId }) => targetId === target?.targetId);

  if (!target || !series) {
    return (
      <Card title={t('targets.title')}>
        <Text tone="secondary">{t('targets.empty')}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('targets.title')} accessory={t('targets.scale')}>
      <ChipGroup
        label={t('targets.title')}
        options={targets.map(({ targetId, label }) => ({ value: targetId, label }))}
        value={target.targetId}
        onChange={setSelectedId}
      />
      {target.rating && <AverageRating statistics={target.rating} label={t('targets.average')} />}
      {target.actedDayCount > 0 && (
        <HStack gap="sm">
          <View style={styles.actedMark} />
          <Text variant="label" font="regular">
            {t('targets.actedDays', { count: target.actedDayCount })}
          </Text>
        </HStack>
      )}
      <DailyChart
        label={t('chartLabel', { label: target.label, dayCount: table.dates.length })}
        summary={describeRatings(target.rating)}
        dates={table.dates}
        ratings={series.ratings}
        marks={series.acted}
        maxRating={MAX_TARGET_RATING}
        describeDay={(dayIndex) => describeTargetDay(series, dayIndex)}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  actedMark: {
    width: 10,
    height: 10,
    marginLeft: spacing.xs,
    borderRadius: 2,
    backgroundColor: colors.accent.fill,
    transform: [{ rotate: '45deg' }],
  },
}));
