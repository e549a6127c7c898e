import type { RatingStatistics } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, HStack, Text } from '@/components/ui';
import { i18n } from '@/i18n';
import { spacing } from '@/theme';

/** A change that rounds to 0.0 is steady. */
function roundChange(change: number): { direction: 'up' | 'down' | 'steady'; amount: string } {
  const amount = Math.abs(change).toFixed(1);
  if (Number(amount) === 0) return { direction: 'steady', amount };
  return { direction: change > 0 ? 'up' : 'down', amount };
}

/** Returns a chart's text summary. */
export function describeRatings(statistics: RatingStatistics | null): string {
  if (!statistics) return i18n.t('analytics:summary.empty');
  const { answeredDayCount: count, minimum, maximum, change } = statistics;
  if (minimum === maximum) return i18n.t('analytics:summary.constant', { count, rating: minimum });
  const rangeSummary = i18n.t('analytics:summary.range', { dayCount: count, minimum, maximum });
  if (change === null) return rangeSummary;
  const { direction, amount } = roundChange(change);
  return `${rangeSummary} ${i18n.t(`analytics:summary.${direction}`, { amount })}`;
}

export function AverageRating({
  statistics,
  label,
}: {
  statistics: RatingStatistics;
  label: string;
}): ReactElement {
  const { t } = useTranslation('analytics');
  const change = statistics.change === null ? null : roundChange(statistics.change);
  return (
    <HStack justify="space-between" gap="sm" wrap>
      <HStack accessible align="baseline" wrap style={{ columnGap: spacing.sm, flexShrink: 1 }}>
        <Text variant="figure">{statistics.average.toFixed(1)}</Text>
        <Text tone="secondary">{label}</Text>
      </HStack>
      {change && <Badge label={t(`change.${change.direction}`, { amount: change.amount })} />}
    </HStack>
  );
}
