import { getMaxDueDate } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCalendar, Sheet } from '@/components/ui';
import { useToday } from '@/hooks';

interface DueDateSheetProps {
  dueDate: string;
  /** The caller closes the sheet. */
  onSelect: (dueDate: string) => void;
  onClose: () => void;
}

export function DueDateSheet({ dueDate, onSelect, onClose }: DueDateSheetProps): ReactElement {
  const { t } = useTranslation('homework');
  const today = useToday();
  return (
    <Sheet title={t('form.dueDate')} onClose={onClose}>
      <MonthCalendar
        selectedDate={dueDate}
        minDate={today}
        maxDate={getMaxDueDate(today)}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
