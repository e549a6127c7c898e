import { buildUpdateEdit, type Reminder } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, IconBadge, Switch, Text, Touchable, VStack } from '@/components/ui';
import { useAppNavigation, useSaveEdits } from '@/hooks';
import { formatTime } from '@/i18n';
import { useServices } from '@/services';
import { spacing, useIsLargeText } from '@/theme';
import { formatWeekdays } from './formatWeekdays';
import { REMINDER_ICONS } from './reminderIcons';
import { useRequestPermission } from './useRequestPermission';

export function ReminderItem({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const { locale } = useServices();
  const saveEdits = useSaveEdits();
  const requestPermission = useRequestPermission();
  const isLargeText = useIsLargeText();
  const name = reminder.message || t(`types.${reminder.type}`);
  const time = formatTime(reminder.time, locale.uses24HourClock());
  const days = formatWeekdays(reminder.days);
  const description = [name, time, days].join(', ');

  function setEnabled(enabled: boolean): void {
    void saveEdits([buildUpdateEdit('reminders', reminder, { enabled })]);
    if (enabled) void requestPermission();
  }

  return (
    <HStack gap="md">
      <Touchable
        aria-label={t('edit', { description })}
        style={{ flex: 1, paddingVertical: spacing.md }}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
      >
        <HStack gap="md">
          {!isLargeText && (
            <IconBadge
              name={REMINDER_ICONS[reminder.type]}
              tone={reminder.enabled ? 'info' : 'neutral'}
            />
          )}
          <VStack fill>
            <Text variant="subtitle" tone={reminder.enabled ? 'neutral' : 'secondary'}>
              {time}
            </Text>
            <Text
              variant="label"
              tone={reminder.enabled ? 'neutral' : 'secondary'}
              numberOfLines={2}
            >
              {name}
            </Text>
            <Text variant="caption" tone="secondary">
              {days}
            </Text>
          </VStack>
        </HStack>
      </Touchable>
      <Switch label={description} isOn={reminder.enabled} onChange={setEnabled} />
    </HStack>
  );
}
