import type { CardTable } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Heatmap, MoodShadeLegend } from '@/components/charts';
import { Card, Text } from '@/components/ui';
import { buildCalendarHeatmaps } from '../charts/buildCalendarHeatmaps';

export function MoodCalendarCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics');

  function countDays(...moods: (number | null)[]): number {
    return table.moods.filter((mood) => moods.includes(mood)).length;
  }

  return (
    <Card title={t('calendar.title')} accessory={<MoodShadeLegend />}>
      {buildCalendarHeatmaps(table).map((heatmap, index) => (
        <Heatmap key={index} {...heatmap} />
      ))}
      <Text variant="caption" tone="secondary">
        {t('calendar.summary', {
          highCount: countDays(4, 5),
          middleCount: countDays(2, 3),
          lowCount: countDays(0, 1),
          blankCount: countDays(null),
        })}
      </Text>
    </Card>
  );
}
