import type { ReminderDependencies } from '../../functions/src/reminders';

export const createDevReminderDependencies: () => ReminderDependencies = () => ({});
