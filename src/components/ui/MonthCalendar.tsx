import { addDays, ALL_DATES, getMonthRange, getWeekday, listDates } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeDay, formatDate, formatWeekday, getMoodLabel, listWeekdays } from '@/i18n';
import { createStyleHook, listRatingShades, sizes, spacing, useTheme } from '@/theme';
import { DayCircle } from './DayCircle';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface MonthCalendarProps {
  selectedDate: string;
  /** Earlier dates cannot be chosen. */
  minDate?: string;
  /** Later dates cannot be chosen. */
  maxDate: string;
  /** Has the dates with a card. Null is a card without a mood. */
  moodsByDate?: ReadonlyMap<string, number | null>;
  onSelect: (date: string) => void;
  /** Receives a date in the month that is now shown. */
  onMonthChange?: (date: string) => void;
}

const MAX_WEEK_COUNT = 6;
const WEEK_HEIGHT = sizes.touchTarget + spacing.xs;

export function MonthCalendar({
  selectedDate,
  minDate = ALL_DATES.startDate,
  maxDate,
  moodsByDate,
  onSelect,
  onMonthChange,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const moodShades = listRatingShades(useTheme().colors, 'info');
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const month = getMonthRange(visibleDate);
  const weekdays = listWeekdays();

  function showMonth(date: string): void {
    setVisibleDate(date);
    onMonthChange?.(date);
  }

  function renderDay(date: string): ReactElement {
    const isFilled = moodsByDate?.has(date) ?? false;
    const mood = moodsByDate?.get(date) ?? null;
    const isSelected = date === selectedDate;
    const filledAppearance = mood === null ? 'ringed' : 'marked';
    const unselectedAppearance = isFilled ? filledAppearance : 'plain';
    return (
      <View key={date} style={styles.cell}>
        <DayCircle
          text={formatDate(date, 'day')}
          aria-label={describeDay(date, isFilled)}
          aria-selected={isSelected}
          aria-valuetext={
            mood === null ? undefined : t('moodOption', { mood, label: getMoodLabel(mood) })
          }
          appearance={isSelected ? 'selected' : unselectedAppearance}
          shade={isSelected || mood === null ? undefined : moodShades[mood]}
          disabled={date < minDate || date > maxDate}
          onPress={() => onSelect(date)}
        />
      </View>
    );
  }

  return (
    <VStack gap="sm">
      <HStack justify="space-between" gap="sm">
        <IconButton
          isRepeatable
          icon="chevron-back"
          tone="neutral"
          label={t('previousMonth')}
          disabled={month.startDate <= minDate}
          onPress={() => showMonth(addDays(month.startDate, -1))}
        />
        <Text variant="heading" role="heading" aria-live="polite" align="center">
          {formatDate(visibleDate, 'monthYear')}
        </Text>
        <IconButton
          isRepeatable
          icon="chevron-forward"
          tone="neutral"
          label={t('nextMonth')}
          disabled={month.endDate >= maxDate}
          onPress={() => showMonth(addDays(month.endDate, 1))}
        />
      </HStack>
      <HStack aria-hidden>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="secondary"
            align="center"
            maxScale={1.2}
            style={{ flex: 1 }}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </HStack>
      <HStack wrap style={styles.grid}>
        {weekdays.slice(0, weekdays.indexOf(getWeekday(month.startDate))).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {listDates(month).map(renderDay)}
      </HStack>
    </VStack>
  );
}

const useStyles = createStyleHook(() => ({
  // A fixed height keeps the month buttons in one position as months change.
  grid: { height: MAX_WEEK_COUNT * WEEK_HEIGHT, alignContent: 'flex-start' },
  // Just under a seventh, so that rounding never wraps a week.
  cell: {
    width: '14.28%',
    height: WEEK_HEIGHT,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
