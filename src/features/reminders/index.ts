import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';
import type { Services } from '@/services';

export type ReminderRoutes = { Reminders: undefined };

export const reminderScreens = {} as ScreenDefinitions<ReminderRoutes>;

export const ReminderSync: FC = () => null;
export const RemindersRow: FC = () => null;
export const cancelAllReminders: (services: Services) => Promise<void> = async () => undefined;
