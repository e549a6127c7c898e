import type { NotificationData, PushToken, ScheduledReminder } from '@midpath/core';

export interface Push {
  /** Shows the system prompt if it still can. Resolves with true if notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces any pending notification with the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Resolves with null if the platform issues no token, as when offline or without Play services. */
  getToken(): Promise<PushToken | null>;
}

/** With `denied`, only the system settings can allow notifications. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What the system knows about the app's notifications. No method prompts the user. */
export interface NotificationCenter {
  /** True if the system delays notifications until the user allows exact alarms. */
  readonly hasExactAlarmSetting: boolean;
  openExactAlarmSetting(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Calls `listener` after each `Push.requestPermission`. */
  observePermissionRequests(listener: () => void): () => void;
  listScheduledIds(): Promise<string[]>;
  /** Calls `listener` once per tap, including a tap that launched the app. */
  observeTaps(listener: (data: NotificationData) => void): () => void;
  /** Removes pending and delivered notifications, and any tap that is not yet handled. */
  clearNotifications(): Promise<void>;
  /** Stops remote notifications until the next `Push.getToken`. On Android it needs a connection. */
  revokeToken(): Promise<void>;
}
