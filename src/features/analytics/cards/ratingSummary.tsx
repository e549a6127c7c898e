import type { RatingStatistics } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, HStack, Text } from '@/components/ui';
import { formatNumber, i18n } from '@/i18n';
import { spacing } from '@/theme';

/** A change that rounds to 0.0 is steady. */
function roundChange(change: number): { direction: 'up' | 'down' | 'steady'; amount: string } {
  const amount = formatNumber(Math.abs(change), 1);
  if (amount === formatNumber(0, 1)) return { direction: 'steady', amount };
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

interface AverageRatingProps extends Pick<RatingStatistics, 'average' | 'change'> {
  label: string;
}

export function AverageRating({ average, change, label }: AverageRatingProps): ReactElement {
  const { t } = useTranslation('analytics');
  const rounded = change === null ? null : roundChange(change);
  return (
    <HStack justify="space-between" gap="sm" wrap>
      <HStack accessible align="baseline" wrap style={{ columnGap: spacing.sm, flexShrink: 1 }}>
        <Text variant="figure">{formatNumber(average, 1)}</Text>
        <Text tone="secondary">{label}</Text>
      </HStack>
      {rounded && (
        <Badge
          tone="neutral"
          label={t(`change.${rounded.direction}`, { amount: rounded.amount })}
        />
      )}
    </HStack>
  );
}
