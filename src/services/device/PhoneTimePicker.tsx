import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { useTheme } from '@/theme';
import type { TimePickerProps } from './DeviceServices';

// The picker edits an instant. Running it in UTC keeps daylight saving and travel out of the result.
const PICKER_TIME_ZONE = 'UTC';

function formatPickedTime(instant: Date): string {
  return instant.toISOString().slice(11, 16);
}

/** Android's system dialog, or iOS's wheels in a sheet. */
export function PhoneTimePicker({
  label,
  time,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation('common');
  const { scheme } = useTheme();
  const [instant, setInstant] = useState(() => new Date(`2000-01-01T${time}:00Z`));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        timeZoneName={PICKER_TIME_ZONE}
        value={instant}
        onValueChange={(_event, value) => onConfirm(formatPickedTime(value))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={label} onClose={onDismiss}>
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant={scheme}
        value={instant}
        onValueChange={(_event, value) => setInstant(value)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('done')} onPress={() => onConfirm(formatPickedTime(instant))} />
    </Sheet>
  );
}
