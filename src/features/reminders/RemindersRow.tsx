import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatTime } from '@/i18n';
import { useServices } from '@/services';
import { useRows } from '@/store';
import { formatWeekdays } from './formatWeekdays';
import { useAffirmationScheduleSummary } from './useAffirmationScheduleSummary';
import { useEnabledReminderCount } from './useEnabledReminderCount';
import { useNotificationPermission } from './useNotificationPermission';

function useReminderStatus(): string {
  const { t } = useTranslation('reminders');
  const { locale } = useServices();
  const permission = useNotificationPermission();
  const hasAffirmations = useAffirmationScheduleSummary() !== null;
  const count = useEnabledReminderCount();
  const reminder = useRows('reminders').find(({ enabled }) => enabled);

  if (count === 0 && !hasAffirmations) return t('status.none');
  if (permission !== null && permission !== 'granted') return t('status.notAllowed');
  if (count === 0) return t('status.affirmationsOnly');
  if (count > 1 || !reminder) return t('status.enabledCount', { count });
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
      title={t('name')}
      subtitle={useReminderStatus()}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
