import type { NotificationData, PushToken, ScheduledReminder } from '@midpath/core';
import type { NotificationCenter, NotificationPermission, Push } from '@/services/push/Push';

/** Records what the app schedules, and delivers nothing. */
export class FakePush implements Push, NotificationCenter {
  readonly scheduledReminders = new Map<string, ScheduledReminder>();
  /** A request turns `undetermined` into `promptAnswer`. */
  permission: NotificationPermission = 'granted';
  promptAnswer: NotificationPermission = 'granted';
  token: PushToken | null = {
    service: 'fcm',
    token: `fake-push-token-${Math.random().toString(36).slice(2)}`,
  };
  isTokenRevoked = false;
  hasExactAlarmSetting = false;
  private readonly permissionListeners = new Set<() => void>();
  private tapListener: ((data: NotificationData) => void) | null = null;
  private pendingTap: NotificationData | null = null;

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
    this.permissionListeners.forEach((listener) => listener());
  }

  /** Without a listener, the tap waits as one that launched the app would. */
  tapNotification(data: NotificationData): void {
    this.pendingTap = this.tapListener ? null : data;
    this.tapListener?.(data);
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.setPermission(this.promptAnswer);
    return this.permission === 'granted';
  }

  async schedule(reminder: ScheduledReminder): Promise<void> {
    this.scheduledReminders.set(reminder.id, reminder);
  }

  async cancel(id: string): Promise<void> {
    this.scheduledReminders.delete(id);
  }

  async getToken(): Promise<PushToken | null> {
    this.isTokenRevoked = false;
    return this.token;
  }

  async openExactAlarmSetting(): Promise<void> {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  observePermissionRequests(listener: () => void): () => void {
    this.permissionListeners.add(listener);
    return () => void this.permissionListeners.delete(listener);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduledReminders.keys()];
  }

  observeTaps(listener: (data: NotificationData) => void): () => void {
    this.tapListener = listener;
    if (this.pendingTap) this.tapNotification(this.pendingTap);
    return () => {
      this.tapListener = null;
    };
  }

  async clearNotifications(): Promise<void> {
    this.scheduledReminders.clear();
    this.pendingTap = null;
  }

  async revokeToken(): Promise<void> {
    this.isTokenRevoked = true;
  }
}
