import { buildNotificationPlan, SINGLETON_ROW_ID } from '@midpath/core';
import { useCallback, useEffect } from 'react';
import { useClockValue, useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { useAppSelector, useIsOnline, useRow, useRows } from '@/store';
import { AFFIRMATIONS } from '@content/affirmations';
import { applyNotificationPlan } from './reminderScheduler';
import { useNotificationTaps } from './useNotificationTaps';

/** Keeps the phone's schedule and its server registration current, and routes notification taps. */
export function ReminderSync(): null {
  const services = useServices();
  const { clock, notificationCenter } = services;
  const uid = useAppSelector((state) => state.session.uid);
  const reminders = useRows('reminders');
  const affirmationSchedule = useRow('affirmationSchedules', SINGLETON_ROW_ID);
  const timeZone = useClockValue(() => clock.getTimeZone());
  const isOnline = useIsOnline();
  useNotificationTaps();

  const syncReminders = useCallback(() => {
    if (uid === null) return;
    const settings = { uid, timeZone, reminders, affirmationSchedule, affirmations: AFFIRMATIONS };
    applyNotificationPlan(services, uid, buildNotificationPlan(settings, clock.getNow()));
  }, [affirmationSchedule, clock, reminders, services, timeZone, uid]);

  useEffect(syncReminders, [syncReminders, isOnline]);
  useEffect(
    () => notificationCenter.observePermissionRequests(syncReminders),
    [notificationCenter, syncReminders],
  );
  useLifecycle((state) => {
    if (state === 'active') syncReminders();
  });

  return null;
}
