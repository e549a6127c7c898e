import { useState, type ReactElement } from 'react';
import { useToday } from '@/hooks';
import { formatDate } from '@/i18n';
import { ListRow, MonthCalendar, Sheet, type ListRowProps } from '../ui';

interface DateRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  date: string;
  onChange: (date: string) => void;
}

/** A calendar of today and earlier dates. Choosing one closes the sheet. */
export function DateSheet({
  title,
  date,
  onChange,
  onClose,
}: DateRowProps & { onClose: () => void }): ReactElement {
  const today = useToday();
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        selectedDate={date}
        maxDate={today}
        onSelect={(selectedDate) => {
          onClose();
          onChange(selectedDate);
        }}
      />
    </Sheet>
  );
}

/** A row that shows a date and opens a `DateSheet`. */
export function DateRow({ date, onChange, ...rowProps }: DateRowProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={formatDate(date, 'monthDayYear')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateSheet
          title={rowProps.title}
          date={date}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
