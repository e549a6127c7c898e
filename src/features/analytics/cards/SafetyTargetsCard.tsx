import { getTargetKey, summarizeTarget, type CardTable, type TargetSeries } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinePlot } from '@/components/charts';
import { Card, HStack, Text, useIsRowStacked, VStack } from '@/components/ui';
import { formatNumber, formatUrgeLabel } from '@/i18n';
import { ActedMarkLegend } from '../charts/ActedMarkLegend';
import { RATING_RANGE, useRatingPoints } from '../charts/useRatingPoints';
import { describeActedDays } from './describeActedDays';

const PLOT_HEIGHT = 72;

function SafetyTarget({ series, dates }: { series: TargetSeries; dates: string[] }): ReactElement {
  const { t } = useTranslation('analytics');
  const { points } = useRatingPoints({ ...series, dates });
  const target = summarizeTarget(series);
  const actedDays = describeActedDays(target);
  const { rating } = target;
  const label = formatUrgeLabel(target);
  return (
    <VStack style={{ flexGrow: 1, flexBasis: useIsRowStacked() ? '100%' : '40%' }}>
      <Text font="medium">{label}</Text>
      <LinePlot
        label={t('safety.chartLabel', { label })}
        points={points}
        yRange={RATING_RANGE}
        height={PLOT_HEIGHT}
      />
      {actedDays !== null && (
        <Text variant="caption" font="semibold">
          {actedDays}
        </Text>
      )}
      <Text variant="caption" tone="secondary">
        {rating
          ? t('safety.ratings', {
              average: formatNumber(rating.average, 1),
              maximum: rating.maximum,
            })
          : t('summary.empty')}
      </Text>
    </VStack>
  );
}

export function SafetyTargetsCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics');
  const targets = table.targets.filter(({ isSafetyRelated }) => isSafetyRelated);
  const hasActedDay = targets.some(({ acted }) => acted.includes(true));
  return (
    <Card
      title={t('safety.title')}
      subtitle={t('safety.subtitle')}
      accessory={hasActedDay && <ActedMarkLegend text={t('safety.actedMark')} />}
    >
      <HStack gap="lg" align="flex-start" wrap>
        {targets.map((series) => (
          <SafetyTarget key={getTargetKey(series)} series={series} dates={table.dates} />
        ))}
      </HStack>
    </Card>
  );
}
