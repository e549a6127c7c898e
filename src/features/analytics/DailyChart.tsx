import type { DailyValues } from '@midpath/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/components/charts';
import { HStack, Icon, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate } from '@/i18n';
import { createStyleHook, radii, sizes, spacing } from '@/theme';

interface DailyChartProps {
  label: string;
  summary: string;
  dates: string[];
  ratings: DailyValues;
  marks?: DailyValues<boolean>;
  maxRating: number;
  /** Returns the day's answer in words, or null if it has none. */
  describeDay: (dayIndex: number) => string | null;
}

/** A line of daily ratings, above a row that shows the selected day and opens its card. */
export function DailyChart({
  dates,
  ratings,
  marks,
  maxRating,
  describeDay,
  ...chartProps
}: DailyChartProps): ReactElement {
  const { t } = useTranslation('analytics');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [touchedDate, setTouchedDate] = useState<string>();
  const points = useMemo(
    () =>
      dates.map((date, dayIndex) => ({
        label: formatDate(date, 'monthDay'),
        value: ratings[dayIndex] ?? null,
        isMarked: marks?.[dayIndex] === true,
      })),
    [dates, ratings, marks],
  );

  const lastRatedDate = dates.filter((_, dayIndex) => ratings[dayIndex] !== null).pop();
  const defaultDate = lastRatedDate ?? (dates[dates.length - 1] as string);
  const date = touchedDate && dates.includes(touchedDate) ? touchedDate : defaultDate;
  const index = dates.indexOf(date);
  const answer = describeDay(index) ?? t('unanswered');
  const description = `${formatDate(date, 'long')}, ${answer}`;

  return (
    <>
      <LineChart
        {...chartProps}
        points={points}
        yRange={{ minimum: 0, maximum: maxRating }}
        selection={{ index, description, onChange: (dayIndex) => setTouchedDate(dates[dayIndex]) }}
      />
      <Touchable
        aria-label={description}
        accessibilityHint={t('openCardHint')}
        style={styles.selectedDay}
        onPress={() => navigation.navigate('Card', { date })}
      >
        <HStack fill wrap justify="space-between" style={styles.selectedDayText}>
          <Text variant="label" font="semibold">
            {formatDate(date, 'short')}
          </Text>
          <Text variant="label" font="regular">
            {answer}
          </Text>
        </HStack>
        <Icon name="chevron-forward" tone="secondary" size={18} />
      </Touchable>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  selectedDay: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  selectedDayText: { columnGap: spacing.sm },
}));
