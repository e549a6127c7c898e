import { addDays, getMonth, getMonthRange } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type DateData } from 'react-native-calendars';
import { formatDate, formatWeekday, WEEKDAYS } from '@/i18n';
import { DayCircle } from './DayCircle';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

export interface MonthCalendarProps {
  selectedDate: string;
  /** Later dates cannot be chosen. */
  maxDate: string;
  filledDates?: ReadonlySet<string>;
  onSelect: (date: string) => void;
  /** Receives a date in the month that is now shown. */
  onMonthChange?: (date: string) => void;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

export function MonthCalendar({
  selectedDate,
  maxDate,
  filledDates,
  onSelect,
  onMonthChange,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('common');
  const [visibleDate, setVisibleDate] = useState(selectedDate);

  function showAdjacentMonth(direction: -1 | 1): void {
    const { startDate, endDate } = getMonthRange(visibleDate);
    const date = addDays(direction === 1 ? endDate : startDate, direction);
    setVisibleDate(date);
    onMonthChange?.(date);
  }

  function renderDay({ date: day }: { date?: DateData }): ReactElement | null {
    if (!day) return null;
    const date = day.dateString;
    const isFilled = filledDates?.has(date) ?? false;
    const unselectedAppearance = isFilled ? 'marked' : 'plain';
    return (
      <DayCircle
        text={String(day.day)}
        aria-label={
          isFilled ? t('filledDay', { date: formatDate(date, 'long') }) : formatDate(date, 'long')
        }
        aria-selected={date === selectedDate}
        appearance={date === selectedDate ? 'selected' : unselectedAppearance}
        disabled={date > maxDate}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <VStack gap="sm">
      <HStack justify="space-between" gap="sm">
        <IconButton
          icon="chevron-back"
          tone="neutral"
          label={t('previousMonth')}
          onPress={() => showAdjacentMonth(-1)}
        />
        <Text variant="heading" role="heading" aria-live="polite" align="center">
          {formatDate(visibleDate, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          tone="neutral"
          label={t('nextMonth')}
          disabled={getMonth(visibleDate) >= getMonth(maxDate)}
          onPress={() => showAdjacentMonth(1)}
        />
      </HStack>
      <Calendar
        initialDate={visibleDate}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={renderDay}
        theme={CALENDAR_THEME}
        style={{ minHeight: SIX_WEEK_HEIGHT }}
      />
    </VStack>
  );
}

/** A fixed height keeps the month buttons in one position as months change. */
const SIX_WEEK_HEIGHT = 308;

function WeekdayHeader(): ReactElement {
  return (
    <HStack aria-hidden>
      {WEEKDAYS.map((weekday) => (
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
  );
}
