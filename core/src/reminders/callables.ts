import { array, boolean, object, string, type InferType } from 'yup';
import { isTimeZone } from '../dates';
import { defineEnum, idField, instantField } from '../rows/fields';
import { MAX_SCHEDULED_NOTIFICATION_COUNT } from './notificationPlan';

export const pushTokenSchema = object({
  service: defineEnum(['apns', 'fcm']),
  token: string()
    .required()
    .matches(/^[\w:-]{16,4096}$/),
});

export const pushRegistrationSchema = pushTokenSchema.shape({
  timeZone: string().required().test('timeZone', '${path} must be an IANA zone', isTimeZone),
  /** The phone delivers everything up to this instant, and the server what follows. */
  horizonAt: instantField,
  /** The phone repeats these reminders indefinitely, so the server never sends them. */
  repeatingReminderIds: array(idField).max(MAX_SCHEDULED_NOTIFICATION_COUNT).required(),
  /** Absent from a release that cannot open a homework or agenda notification. */
  handlesPreparationReminders: boolean(),
});

export type PushToken = InferType<typeof pushTokenSchema>;
export type PushRegistration = InferType<typeof pushRegistrationSchema>;

export interface ReminderCallables {
  registerPushDevice: { request: PushRegistration; response: null };
  unregisterPushDevice: { request: PushToken; response: null };
}
