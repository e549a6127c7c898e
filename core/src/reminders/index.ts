export {
  pushRegistrationSchema,
  pushTokenSchema,
  type PushRegistration,
  type PushToken,
  type ReminderCallables,
} from './callables';
export { areRemindersEqual } from './duplicates';
export {
  getRemindedCardDate,
  isCardFinished,
  omitFinishedCardReminders,
  type CardProgress,
} from './finishedCards';
export {
  buildAffirmationContent,
  buildReminderContent,
  hasFixedText,
  NOTIFICATION_CHANNEL_ID,
  NOTIFICATION_TYPES,
  notificationDataSchema,
  type NotificationContent,
  type NotificationData,
} from './notificationContent';
export {
  buildNotificationPlan,
  MAX_SCHEDULED_NOTIFICATION_COUNT,
  type NotificationPlan,
  type ReminderTrigger,
  type ScheduledReminder,
} from './notificationPlan';
export {
  listActiveReminders,
  listNotificationOccurrences,
  type NotificationOccurrence,
  type NotificationSettings,
  type PreparationSettings,
} from './occurrences';
export {
  MAX_REMINDER_COUNT,
  MAX_REMINDER_MESSAGE_LENGTH,
  REMINDER_TYPES,
  reminderSchema,
  type Reminder,
  type ReminderFields,
  type ReminderType,
} from './schemas';
