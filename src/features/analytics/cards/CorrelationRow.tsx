import { MIN_LINKED_COEFFICIENT, type MoodCorrelation } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, HStack, Text, VStack } from '@/components/ui';
import { formatNumber } from '@/i18n';
import { useIsLargeText } from '@/theme';

interface CorrelationRowProps {
  label: string;
  /** Null if the mood or the item has no variance, or too few days have both. */
  correlation: MoodCorrelation | null;
}

/** An r just under the threshold is rounded down, so that "0.30" always comes with "Linked". */
function formatCoefficient({ coefficient, isLinked }: MoodCorrelation): string {
  const maximum = isLinked ? 1 : MIN_LINKED_COEFFICIENT - 0.01;
  const magnitude = formatNumber(Math.min(Math.abs(coefficient), maximum), 2);
  return coefficient < 0 && magnitude !== formatNumber(0, 2) ? `−${magnitude}` : magnitude;
}

export function CorrelationRow({ label, correlation }: CorrelationRowProps): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'correlations' });
  const Stack = useIsLargeText() ? VStack : HStack;
  const detail = correlation
    ? t('coefficient', {
        coefficient: formatCoefficient(correlation),
        pairedDayCount: correlation.pairedDayCount,
      })
    : t('noVariance');

  if (!correlation?.isLinked) {
    return (
      <VStack accessible>
        <Text>{label}</Text>
        <Text variant="caption" tone="secondary">
          {correlation ? t('notLinked', { detail }) : detail}
        </Text>
      </VStack>
    );
  }
  const isPositive = correlation.coefficient > 0;
  return (
    <Stack accessible gap="sm" align="flex-start" justify="space-between">
      <VStack style={{ flexShrink: 1, maxWidth: '100%' }}>
        <Text font="medium">{t(isPositive ? 'positive' : 'negative', { label })}</Text>
        <Text variant="caption" tone="secondary">
          {correlation.isEarlySign ? t('earlySign', { detail }) : detail}
        </Text>
      </VStack>
      <Badge label={t('linked')} />
    </Stack>
  );
}
