import {
  computeMean,
  countDaysBetween,
  groupByKey,
  MAX_MOOD,
  type DateRange,
  type ImportSummary,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { Text, VStack } from '@/components/ui';
import { formatNumber } from '@/i18n';
import { useTheme } from '@/theme';

type Moods = ImportSummary['moods'];

const HEIGHT = 64;
const MAX_BAR_COUNT = 36;
const BAR_WIDTH = 5;

function computeMeanMood(moods: Moods): number {
  return computeMean(moods.map(({ mood }) => mood));
}

/** The mean mood over `range`, in equal periods. A period without a mood has an empty track. */
export function MoodBars({ moods, range }: { moods: Moods; range: DateRange }): ReactElement {
  const { t } = useTranslation('dataImport');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const barCount = Math.min(dayCount, MAX_BAR_COUNT);
  const moodsByBarIndex = groupByKey(moods, ({ date }) =>
    Math.floor((countDaysBetween(range.startDate, date) * barCount) / dayCount),
  );

  function buildBarPath(barIndex: number, mood: number): string {
    const x = BAR_WIDTH / 2 + (barIndex * (width - BAR_WIDTH)) / (barCount - 1);
    return `M${x} ${HEIGHT - BAR_WIDTH / 2}v${-((HEIGHT - BAR_WIDTH) * mood) / MAX_MOOD}`;
  }

  const tracks = Array.from({ length: barCount }, (_, index) => buildBarPath(index, MAX_MOOD));
  const bars = Array.from(moodsByBarIndex, ([index, barMoods]) =>
    buildBarPath(index, computeMeanMood(barMoods)),
  );
  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <VStack gap="sm" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Path d={tracks.join('')} stroke={colors.track} {...stroke} />
        <Path d={bars.join('')} stroke={colors.info.fill} {...stroke} />
      </Svg>
      <Text variant="caption" tone="secondary">
        {t('preview.moodSummary', { average: formatNumber(computeMeanMood(moods), 1) })}
      </Text>
    </VStack>
  );
}
