import { useState, type ReactElement } from 'react';
import { formatTime } from '@/i18n';
import { useServices } from '@/services';
import { ListRow, type ListRowProps } from '../ui';

interface TimeRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

/** A row that shows a time of day and opens the platform's picker. */
export function TimeRow({ time, onChange, ...rowProps }: TimeRowProps): ReactElement {
  const { TimePicker, locale } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={formatTime(time, locale.uses24HourClock())}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimePicker
          label={rowProps.title}
          time={time}
          onDismiss={() => setIsPicking(false)}
          onConfirm={(pickedTime) => {
            setIsPicking(false);
            onChange(pickedTime);
          }}
        />
      )}
    </>
  );
}
