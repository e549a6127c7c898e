import { getMonthRange } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoodShadeLegend } from '@/components/charts';
import { Button, MonthCalendar, Notice, Sheet, Text } from '@/components/ui';
import { useCardsInRange } from '@/store';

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
  const { cards, status, retry } = useCardsInRange(getMonthRange(visibleDate));
  const captions = {
    loading: t('common:loading'),
    restoring: t('calendar.restoring'),
    ready: t('calendar.filledCount', { count: cards.length }),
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
        moodsByDate={new Map(cards.map(({ date, entry }) => [date, entry.mood]))}
        onSelect={selectDate}
        onMonthChange={setVisibleDate}
      />
      <MoodShadeLegend />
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
