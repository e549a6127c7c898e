import type { ReactElement } from 'react';
import { FieldError, FieldLabel, Text, VStack, WeekdayPicker } from '@/components/ui';

interface WeekdaysFieldProps {
  label: string;
  hint?: string;
  error: string | undefined;
  days: readonly number[];
  onChange: (days: number[]) => void;
}

export function WeekdaysField({
  label,
  hint,
  error,
  days,
  onChange,
}: WeekdaysFieldProps): ReactElement {
  function toggleDay(weekday: number): void {
    onChange(
      days.includes(weekday) ? days.filter((day) => day !== weekday) : [...days, weekday].sort(),
    );
  }

  return (
    <VStack gap="sm">
      <FieldLabel>{label}</FieldLabel>
      <WeekdayPicker selectedDays={days} onPressDay={toggleDay} />
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </VStack>
  );
}
