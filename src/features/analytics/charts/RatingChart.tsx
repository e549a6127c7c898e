import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/components/charts';
import { HStack, Icon, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate, formatDateRange, formatNumber, i18n } from '@/i18n';
import { createStyleHook, radii, sizes, spacing } from '@/theme';
import { addAxisLabels } from './addAxisLabels';
import {
  RATING_RANGE,
  useRatingPoints,
  type RatingPoint,
  type RatingSeries,
} from './useRatingPoints';

interface RatingChartProps extends RatingSeries {
  name: string;
  /** The summary of a daily chart. A weekly one explains its band instead. */
  dailySummary: string;
  /** Returns the day's answer in words, or null if it has none. */
  describeDay: (dayIndex: number) => string | null;
}

function describeWeek({ statistics, actedDayCount }: RatingPoint): string | null {
  const parts = [
    statistics &&
      i18n.t('analytics:weekAverage', {
        ...statistics,
        average: formatNumber(statistics.average, 1),
      }),
    actedDayCount > 0 && i18n.t('analytics:targets.weekActedDays', { count: actedDayCount }),
  ];
  return parts.filter(Boolean).join(', ') || null;
}

/** A line of daily ratings or weekly averages, above a row that shows the selected point and opens it. */
export function RatingChart({
  name,
  dailySummary,
  describeDay,
  ...series
}: RatingChartProps): ReactElement {
  const { t } = useTranslation('analytics');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { points, isWeekly } = useRatingPoints(series);
  const [touchedDate, setTouchedDate] = useState<string>();
  const dayCount = series.dates.length;

  const point =
    points.find(({ period }) => period.endDate === touchedDate) ??
    points.filter(({ value }) => value !== null).pop() ??
    (points[points.length - 1] as RatingPoint);
  const index = points.indexOf(point);
  const date = point.period.endDate;
  const answer = (isWeekly ? describeWeek(point) : describeDay(index)) ?? t('unanswered');
  const formatPeriod = (dayFormat: 'long' | 'short'): string =>
    isWeekly ? formatDateRange(point.period) : formatDate(date, dayFormat);
  const description = `${formatPeriod('long')}, ${answer}`;

  return (
    <>
      <LineChart
        label={t('chartLabel', { label: name, count: dayCount })}
        summary={isWeekly ? t('weeklySummary') : dailySummary}
        points={addAxisLabels(points, dayCount)}
        yRange={RATING_RANGE}
        selection={{
          index,
          description,
          onChange: (pointIndex) => setTouchedDate(points[pointIndex]?.period.endDate),
        }}
      />
      <Touchable
        aria-label={description}
        accessibilityHint={isWeekly ? t('openWeekHint') : t('openCardHint')}
        style={styles.selectedPoint}
        onPress={() => navigation.navigate(isWeekly ? 'WeekGrid' : 'Card', { date })}
      >
        <HStack fill wrap justify="space-between" style={styles.selectedPointText}>
          <Text variant="label" font="semibold">
            {formatPeriod('short')}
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
  selectedPoint: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  selectedPointText: { columnGap: spacing.sm },
}));
