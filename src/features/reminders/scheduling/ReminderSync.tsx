import { buildNotificationPlan } from '@midpath/core';
import { useCallback, useEffect } from 'react';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { useIsOnline } from '@/store';
import { applyNotificationPlan } from './reminderScheduler';
import { useNotificationSettings } from './useNotificationSettings';
import { useNotificationTaps } from './useNotificationTaps';

/** Keeps the phone's schedule and its server registration current, and routes notification taps. */
export function ReminderSync(): null {
  const services = useServices();
  const { clock, notificationCenter } = services;
  const settings = useNotificationSettings();
  const isOnline = useIsOnline();
  useNotificationTaps();

  const syncReminders = useCallback(() => {
    if (!settings) return;
    applyNotificationPlan(services, settings.uid, buildNotificationPlan(settings, clock.getNow()));
  }, [clock, services, settings]);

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
