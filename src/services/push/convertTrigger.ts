import { NOTIFICATION_CHANNEL_ID, type ReminderTrigger } from '@midpath/core';
import { SchedulableTriggerInputTypes, type NotificationTriggerInput } from 'expo-notifications';
import { Platform } from 'react-native';

export function convertTrigger(trigger: ReminderTrigger): NotificationTriggerInput {
  const { CALENDAR, DAILY, DATE, WEEKLY } = SchedulableTriggerInputTypes;
  const [hour = 0, minute = 0] = trigger.time.split(':').map(Number);
  const channelId = NOTIFICATION_CHANNEL_ID;

  switch (trigger.type) {
    case 'daily':
      return { type: DAILY, channelId, hour, minute };
    case 'weekly':
      // expo-notifications numbers weekdays from 1 (Sunday) to 7.
      return { type: WEEKLY, channelId, hour, minute, weekday: trigger.weekday + 1 };
    case 'once': {
      // Only iOS has a trigger for a wall-clock date and time.
      if (Platform.OS !== 'ios') return { type: DATE, channelId, date: trigger.dueAt };
      const [year, month, day] = trigger.date.split('-').map(Number);
      return { type: CALENDAR, year, month, day, hour, minute };
    }
  }
}
