import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useServices } from '@/services';
import { invalidateLocalSchedule } from './scheduling/reminderScheduler';

/** expo-notifications does not report whether exact alarms are allowed, so the text holds either way. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const { notificationCenter, crashReporter } = services;
  if (!notificationCenter.hasExactAlarmSetting) return null;

  function openSetting(): void {
    // An alarm that is already set stays inexact, so the return from Settings sets each one again.
    invalidateLocalSchedule(services);
    notificationCenter.openExactAlarmSetting().catch(crashReporter.reportError);
  }

  return (
    <Notice
      isStatic
      icon="alarm-outline"
      title={t('exactAlarms.title')}
      message={t('exactAlarms.message')}
      actions={[{ label: t('exactAlarms.open'), onPress: openSetting }]}
    />
  );
}
