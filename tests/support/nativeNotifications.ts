import * as Notifications from 'expo-notifications';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { mapNotificationResponse } from 'expo-notifications/build/utils/mapNotificationResponse';
import { Platform } from 'react-native';

/**
 * Backs the expo-notifications mock with a system that outlives the app. Triggers and responses pass
 * through the library's own validation and mapping.
 */
export function installNativeNotifications() {
  const pendingRequests = new Map();
  const listeners = new Set();
  let lastResponse = null;
  const system = {
    pendingRequests,
    maxPendingCount: 0,
    tapNotification({ identifier, content }) {
      // Android's NotificationSerializer passes the data as a string.
      const { data, ...text } = content;
      const nativeContent =
        Platform.OS === 'android' ? { ...text, dataString: JSON.stringify(data) } : content;
      const notification = { date: Date.now(), request: { identifier, content: nativeContent } };
      const response = mapNotificationResponse({ notification });
      lastResponse = response;
      listeners.forEach((listener) => listener(response));
    },
  };

  const implementations = {
    getPermissionsAsync: async () => ({ status: 'granted', canAskAgain: true }),
    getDevicePushTokenAsync: () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE')),
    getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
    cancelScheduledNotificationAsync: async (identifier) => pendingRequests.delete(identifier),
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      pendingRequests.set(identifier, { identifier, content, trigger: parseTrigger(trigger) });
      system.maxPendingCount = Math.max(system.maxPendingCount, pendingRequests.size);
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  for (const [name, implementation] of Object.entries(implementations))
    Notifications[name].mockImplementation(implementation);
  return system;
}
