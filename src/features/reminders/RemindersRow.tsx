import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatTime } from '@/i18n';
import { useServices } from '@/services';
import { useRows } from '@/store';
import { formatWeekdays } from './formatWeekdays';
import { useAffirmationScheduleSummary } from './useAffirmationScheduleSummary';
import { useNotificationPermission } from './useNotificationPermission';

function useReminderStatus(): string {
  const { t } = useTranslation('reminders');
  const { locale } = useServices();
  const permission = useNotificationPermission();
  const hasAffirmations = useAffirmationScheduleSummary() !== null;
  const enabledReminders = useRows('reminders').filter(({ enabled }) => enabled);
  const [reminder] = enabledReminders;

  if (!reminder && !hasAffirmations) return t('status.none');
  if (permission !== null && permission !== 'granted') return t('status.notAllowed');
  if (!reminder) return t('status.affirmationsOnly');
  if (enabledReminders.length > 1) return t('status.several', { count: enabledReminders.length });
  return t('status.single', {
    days: formatWeekdays(reminder.days),
    time: formatTime(reminder.time, locale.uses24HourClock()),
  });
}

export function RemindersRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="notifications-outline"
      tone="accent"
      title={t('name')}
      subtitle={useReminderStatus()}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
