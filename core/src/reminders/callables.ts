export type ReminderCallables = Record<never, never>;
