import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { useTheme } from '@/theme';
import type { TimePickerProps } from './DeviceServices';

// The picker edits an instant. Running it in UTC keeps daylight saving and travel out of the result.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function convertToInstant(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function convertToTime(instant: Date): string {
  return instant.toISOString().slice(11, 16);
}

/** The library's Android component reopens its dialog whenever a handler changes, so this opens it once. */
function AndroidTimeDialog({ time, onConfirm, onDismiss }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: convertToInstant(time),
      onValueChange: (_event, instant) => onConfirm(convertToTime(instant)),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosTimeSheet({ label, time, onConfirm, onDismiss }: TimePickerProps): ReactElement {
  const { t } = useTranslation('common');
  const { scheme } = useTheme();
  const [instant, setInstant] = useState(() => convertToInstant(time));
  return (
    <Sheet title={label} onClose={onDismiss}>
      <DateTimePicker
        {...PICKER_OPTIONS}
        display="spinner"
        themeVariant={scheme}
        value={instant}
        onValueChange={(_event, value) => setInstant(value)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('done')} onPress={() => onConfirm(convertToTime(instant))} />
    </Sheet>
  );
}

export const PhoneTimePicker = Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSheet;
