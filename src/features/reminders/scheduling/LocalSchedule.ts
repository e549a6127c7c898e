import type { NotificationPlan } from '@midpath/core';
import { Mutex } from 'async-mutex';
import type { Services } from '@/services';

/** The phone's pending notifications. Calls take effect in the order in which they are made. */
export class LocalSchedule {
  private readonly mutex = new Mutex();
  /** In memory only: Android drops alarms on a force stop, so each launch schedules everything again. */
  private signaturesById = new Map<string, string>();

  constructor(private readonly services: Pick<Services, 'push' | 'notificationCenter'>) {}

  /** Makes the pending notifications equal to `plan`, changing only those that differ. */
  applyPlan({ scheduledReminders, timeZone }: NotificationPlan): Promise<void> {
    const { push, notificationCenter } = this.services;
    return this.mutex.runExclusive(async () => {
      const isAllowed = (await notificationCenter.getPermission()) === 'granted';
      const reminders = isAllowed ? scheduledReminders : [];
      const pendingIds = await notificationCenter.listScheduledIds();

      // Cancelling first keeps the count within the iOS limit throughout.
      for (const id of pendingIds) {
        if (!reminders.some((reminder) => reminder.id === id)) await push.cancel(id);
      }

      const previousSignatures = this.signaturesById;
      this.signaturesById = new Map();
      for (const reminder of reminders) {
        // Android fixes a trigger's next instant when it is scheduled, so a new zone is a change.
        const signature = JSON.stringify([reminder, timeZone]);
        const isCurrent =
          pendingIds.includes(reminder.id) && previousSignatures.get(reminder.id) === signature;
        if (!isCurrent) await push.schedule(reminder);
        this.signaturesById.set(reminder.id, signature);
      }
    });
  }

  /** Makes the next `applyPlan` schedule everything again. */
  clearSignatures(): void {
    this.signaturesById.clear();
  }

  clearNotifications(): Promise<void> {
    return this.mutex.runExclusive(() => this.services.notificationCenter.clearNotifications());
  }
}
