import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import type { TimePickerProps } from '@/services/device/DeviceServices';
import { fontFamilies, radii, spacing, typography, useTheme } from '@/theme';

/** The browser's time input, in place of the platform pickers. */
export function PreviewTimePicker({
  label,
  time,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(time);
  const style = {
    padding: spacing.lg,
    border: 'none',
    borderRadius: radii.control,
    background: colors.track,
    color: colors.text,
    colorScheme: scheme,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.subtitle.fontSize,
  };
  return (
    <Sheet title={label} onClose={onDismiss}>
      <input
        type="time"
        aria-label={label}
        defaultValue={time}
        onChange={(event) => setValue(event.target.value)}
        style={style}
      />
      <Button label={t('done')} disabled={value === ''} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}
