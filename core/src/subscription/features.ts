import type { Reminder } from '../reminders/schemas';

export const PAID_FEATURES = [
  'advancedAnalytics',
  'sharing',
  'pdfExport',
  'customization',
  'customSkills',
  'customCrisisItems',
  'customReminders',
  'affirmationReminders',
] as const;

export type PaidFeature = (typeof PAID_FEATURES)[number];

/** The free features that share a control with a paid one. No other free feature is gated. */
type FreeFeature = 'diaryReminders' | 'meditationReminders';

export type Feature = FreeFeature | PaidFeature;

const FEATURE_BY_REMINDER_TYPE: Record<Reminder['type'], Feature> = {
  diary: 'diaryReminders',
  meditation: 'meditationReminders',
  affirmation: 'affirmationReminders',
  custom: 'customReminders',
};

/** firestore.rules and the callable functions enforce the same decision for every write. */
export function requiresSubscription(feature: Feature): feature is PaidFeature {
  return PAID_FEATURES.some((paidFeature) => paidFeature === feature);
}

export function getReminderFeature(type: Reminder['type']): Feature {
  return FEATURE_BY_REMINDER_TYPE[type];
}
