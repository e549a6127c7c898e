import { getMonthRange } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MonthCalendar, Notice, Sheet, Text } from '@/components/ui';
import { useFilledDates } from './useFilledDates';

interface CalendarSheetProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function CalendarSheet({
  selectedDate,
  today,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const { filledDates, status, retry } = useFilledDates(getMonthRange(visibleDate));
  const captions = {
    loading: t('common:loading'),
    restoring: t('calendar.restoring'),
    ready: t('calendar.filledCount', { count: filledDates.length }),
  };

  function selectDate(date: string): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet
      title={t('calendar.title')}
      onClose={onClose}
      footer={
        <Button
          variant="tinted"
          label={t('calendar.goToToday')}
          onPress={() => selectDate(today)}
        />
      }
    >
      <MonthCalendar
        selectedDate={selectedDate}
        maxDate={today}
        filledDates={filledDates}
        onSelect={selectDate}
        onMonthChange={setVisibleDate}
      />
      {status === 'failed' ? (
        <Notice
          tone="danger"
          message={t('calendar.loadFailed')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      ) : (
        <Text variant="caption" tone="secondary" align="center">
          {captions[status]}
        </Text>
      )}
    </Sheet>
  );
}
