import type { ReactElement } from 'react';
import { formatWeekday, listWeekdays } from '@/i18n';
import { DayCircle } from './DayCircle';
import { HStack, VStack } from './Stack';

interface WeekdayPickerProps {
  /** Weekdays from 0 (Sunday) to 6. */
  selectedDays: readonly number[];
  onPressDay: (weekday: number) => void;
  role?: 'checkbox' | 'radio';
  /** Starts each day's accessible name, on a screen with several pickers. */
  label?: string;
}

export function WeekdayPicker({
  selectedDays,
  onPressDay,
  role = 'checkbox',
  label,
}: WeekdayPickerProps): ReactElement {
  return (
    <HStack gap="xs">
      {listWeekdays().map((weekday) => (
        <VStack key={weekday} fill align="center">
          <DayCircle
            role={role}
            aria-label={[label, formatWeekday(weekday, 'long')].filter(Boolean).join(', ')}
            aria-checked={selectedDays.includes(weekday)}
            text={formatWeekday(weekday, 'initial')}
            appearance={selectedDays.includes(weekday) ? 'selected' : 'outlined'}
            onPress={() => onPressDay(weekday)}
          />
        </VStack>
      ))}
    </HStack>
  );
}
