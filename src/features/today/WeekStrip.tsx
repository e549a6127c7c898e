import { addDays, countDaysBetween, getRangeEndingOn, getWeekday, listDates } from '@midpath/core';
import type { ReactElement } from 'react';
import { DayCircle, HStack, Text, VStack } from '@/components/ui';
import { describeDay, formatDate, formatWeekday } from '@/i18n';
import { useFilledDates } from './useFilledDates';

interface WeekStripProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

/** The seven days around `selectedDate`, counted back from today in whole weeks. */
export function WeekStrip({ selectedDate, today, onSelect }: WeekStripProps): ReactElement {
  const range = getRangeEndingOn(
    addDays(selectedDate, countDaysBetween(selectedDate, today) % 7),
    7,
  );
  const { filledDates } = useFilledDates(range);

  return (
    <HStack gap="xs">
      {listDates(range).map((date) => {
        const isFilled = filledDates.includes(date);
        const unselectedAppearance = isFilled ? 'checked' : 'outlined';
        return (
          <VStack key={date} fill align="center" gap="xs">
            <Text aria-hidden variant="caption" tone="secondary" maxScale={1.2}>
              {formatWeekday(getWeekday(date), 'short')}
            </Text>
            <DayCircle
              text={formatDate(date, 'day')}
              aria-label={describeDay(date, isFilled)}
              aria-selected={date === selectedDate}
              appearance={date === selectedDate ? 'selected' : unselectedAppearance}
              onPress={() => onSelect(date)}
            />
          </VStack>
        );
      })}
    </HStack>
  );
}
