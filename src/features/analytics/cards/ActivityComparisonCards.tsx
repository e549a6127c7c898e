import {
  compareActivities,
  MIN_COMPARED_DAY_COUNT,
  type ActivityComparison,
  type CardTable,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { formatActivityValue, formatNumber, formatUrgeLabel } from '@/i18n';
import { RATING_RANGE } from '../charts/useRatingPoints';
import { ExpandableRows } from './ExpandableRows';
import { FrequencyRow } from './FrequencyRow';

const COLLAPSED_COMPARISON_COUNT = 2;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][a-z]/;
const SIDES = ['lower', 'upper'] as const;

function ComparisonCard({ comparison }: { comparison: ActivityComparison }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'comparisons' });
  const { activity, target, threshold } = comparison;
  const amount = formatActivityValue({ ...activity, value: threshold });
  return (
    <Card
      title={t('title', {
        activity: activity.label,
        outcome: target
          ? formatUrgeLabel(target).replace(CAPITALIZED_WORD_PATTERN, (start) =>
              start.toLowerCase(),
            )
          : t('mood'),
      })}
    >
      {SIDES.map((side) => {
        const { average, dayCount } = comparison[side];
        return (
          <FrequencyRow
            key={side}
            label={t(`${activity.unit}.${side}`, { amount })}
            detail={t('detail', { average: formatNumber(average, 1), dayCount })}
            proportion={average / RATING_RANGE.maximum}
            tone="info"
          />
        );
      })}
      <Text variant="caption" tone="secondary">
        {t('causeNote')}
      </Text>
    </Card>
  );
}

export function ActivityComparisonCards({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'comparisons' });
  const comparisons = compareActivities(table);

  if (comparisons.length === 0) {
    return (
      <Card title={t('emptyTitle')}>
        <Text tone="secondary">{t('empty', { requiredCount: MIN_COMPARED_DAY_COUNT })}</Text>
      </Card>
    );
  }
  return (
    <ExpandableRows
      collapsedCount={COLLAPSED_COMPARISON_COUNT}
      expandLabel={t('showAll', { totalCount: comparisons.length })}
    >
      {comparisons.map((comparison, index) => (
        <ComparisonCard key={index} comparison={comparison} />
      ))}
    </ExpandableRows>
  );
}
