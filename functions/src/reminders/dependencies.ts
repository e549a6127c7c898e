import type { ReminderDependencies } from '.';

export const createReminderDependencies: () => ReminderDependencies = () => ({});
