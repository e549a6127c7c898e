import { IMPORT_COUNT_KINDS, summarizeImport, type ImportContent } from '@midpath/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Separator, Text, VStack } from '@/components/ui';
import { formatCount, formatDate } from '@/i18n';
import { MoodBars } from './MoodBars';

const MIN_CHART_MOOD_COUNT = 7;

export function SummaryCard({ items, skippedItems }: ImportContent): ReactElement {
  const { t } = useTranslation('dataImport');
  const { cardCount, moods, dateRange, counts } = useMemo(() => summarizeImport(items), [items]);
  const rangeDates = dateRange ? [...new Set([dateRange.startDate, dateRange.endDate])] : [];
  const totals = { ...counts, skipped: skippedItems.length };
  const kinds = [...IMPORT_COUNT_KINDS, 'skipped' as const].filter((kind) => totals[kind] > 0);
  const figure = cardCount > 0 ? cardCount : items.length;

  return (
    <Card>
      <VStack accessible>
        <HStack align="baseline" gap="sm" wrap>
          <Text variant="figure">{formatCount(figure)}</Text>
          <Text tone="secondary">
            {t(cardCount > 0 ? 'preview.cardUnit' : 'preview.itemUnit', { count: figure })}
          </Text>
        </HStack>
        <Text variant="label" font="regular" tone="secondary">
          {rangeDates.map((date) => formatDate(date, 'monthDayYear')).join(' – ')}
        </Text>
      </VStack>
      {dateRange && moods.length >= MIN_CHART_MOOD_COUNT && (
        <MoodBars moods={moods} range={dateRange} />
      )}
      <Separator />
      <VStack gap="sm">
        {kinds.map((kind) => {
          const [label, total] = [t(`preview.counts.${kind}`), formatCount(totals[kind])];
          return (
            <HStack
              key={kind}
              accessible
              aria-label={`${label}, ${total}`}
              justify="space-between"
              gap="md"
            >
              <Text>{label}</Text>
              <Text font="semibold" style={{ flexShrink: 0 }}>
                {total}
              </Text>
            </HStack>
          );
        })}
      </VStack>
    </Card>
  );
}
