import { buildUpdateEdit, type HomeworkFormValues } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLabel, ListRow, RowGroup, Text, VStack, WeekdayPicker } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { formatDate } from '@/i18n';
import { useUser } from '@/store';
import { DueDateSheet } from './DueDateSheet';

interface DueDateFieldsProps {
  control: Control<HomeworkFormValues>;
  defaultDueDate: string;
}

/** The due date, and the group day that it follows until it is changed. The group day saves at once. */
export function DueDateFields({ control, defaultDueDate }: DueDateFieldsProps): ReactElement {
  const { t } = useTranslation('homework');
  const user = useUser();
  const saveEdits = useSaveEdits();
  const { field } = useController({ control, name: 'dueDate' });
  const [isPicking, setIsPicking] = useState(false);
  const dueDate = field.value ?? defaultDueDate;

  function selectDueDate(date: string): void {
    setIsPicking(false);
    field.onChange(date);
  }

  function toggleGroupDay(weekday: number): void {
    void saveEdits([
      buildUpdateEdit('users', user, { groupDay: weekday === user.groupDay ? null : weekday }),
    ]);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('form.dueDate')}
          value={formatDate(dueDate, 'short')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <VStack gap="sm">
        <FieldLabel>{t('form.groupDay')}</FieldLabel>
        <WeekdayPicker
          role="radio"
          selectedDays={user.groupDay === null ? [] : [user.groupDay]}
          onPressDay={toggleGroupDay}
        />
        <Text variant="caption" tone="secondary">
          {t('form.groupDayHint')}
        </Text>
      </VStack>
      {isPicking && (
        <DueDateSheet
          dueDate={dueDate}
          onSelect={selectDueDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
