import {
  NOTIFICATION_CHANNEL_ID,
  notificationDataSchema,
  rejectAfterTimeout,
  type NotificationData,
  type PushToken,
  type ScheduledReminder,
} from '@midpath/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';
import { convertTrigger } from './convertTrigger';
import type { NotificationCenter, NotificationPermission, Push } from './Push';

/** Offline, iOS answers a token request with neither a token nor an error. */
const TOKEN_TIMEOUT_MS = 10_000;
/** Android 12. */
const MIN_EXACT_ALARM_SETTING_API_LEVEL = 31;

function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  // Android 13 reports the status `denied` before the first prompt.
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export class PhonePush implements Push, NotificationCenter {
  readonly hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_SETTING_API_LEVEL;
  private readonly permissionListeners = new Set<() => void>();
  private hasChannel = false;

  constructor() {
    // Without a handler, a notification that is due while the app is open is discarded.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
  }

  async requestPermission(): Promise<boolean> {
    // Android 13 shows no prompt until the app has a channel.
    await this.createChannel();
    const response = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    this.permissionListeners.forEach((listener) => listener());
    return convertPermission(response) === 'granted';
  }

  async schedule({ id, content, trigger }: ScheduledReminder): Promise<void> {
    await this.createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: convertTrigger(trigger),
    });
  }

  cancel(id: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(id);
  }

  getToken(): Promise<PushToken | null> {
    return rejectAfterTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS).then(
      ({ type, data }) => ({ service: type === 'ios' ? 'apns' : 'fcm', token: data }),
      () => null,
    );
  }

  async getPermission(): Promise<NotificationPermission> {
    return convertPermission(await Notifications.getPermissionsAsync());
  }

  openExactAlarmSetting(): Promise<void> {
    // The app's own settings page has the same switch, on phones that lack this page.
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
      Linking.openSettings(),
    );
  }

  observePermissionRequests(listener: () => void): () => void {
    this.permissionListeners.add(listener);
    return () => void this.permissionListeners.delete(listener);
  }

  async listScheduledIds(): Promise<string[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  }

  observeTaps(listener: (data: NotificationData) => void): () => void {
    let handledKey: string | undefined;

    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The tap that launched the app can arrive both as the last response and as an event.
      const key = `${notification.request.identifier}/${notification.date}`;
      const { data } = notification.request.content;
      Notifications.clearLastNotificationResponse();
      if (key !== handledKey && notificationDataSchema.isValidSync(data)) listener(data);
      handledKey = key;
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  }

  async clearNotifications(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  }

  revokeToken(): Promise<void> {
    return rejectAfterTimeout(Notifications.unregisterForNotificationsAsync(), TOKEN_TIMEOUT_MS);
  }

  private async createChannel(): Promise<void> {
    if (Platform.OS !== 'android' || this.hasChannel) return;
    await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
      name: i18n.t('reminders:name'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    this.hasChannel = true;
  }
}
