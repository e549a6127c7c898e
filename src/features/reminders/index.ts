import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '@/hooks';
import { ReminderEditorScreen } from './ReminderEditorScreen';
import { RemindersScreen } from './RemindersScreen';

export { PermissionNotice } from './PermissionNotice';
export { RemindersRow } from './RemindersRow';
export { ReminderCleanup } from './scheduling/ReminderCleanup';
export { cancelAllReminders } from './scheduling/reminderScheduler';
export { ReminderSync } from './scheduling/ReminderSync';
export { useAffirmationScheduleSummary } from './useAffirmationScheduleSummary';
export { useRequestPermission } from './useRequestPermission';
export { WeekdaysField } from './WeekdaysField';

export type ReminderRoutes = {
  Reminders: undefined;
  ReminderEditor: { reminderId: string } | undefined;
};

export const reminderScreens: ScreenDefinitions<ReminderRoutes> = {
  Reminders: { getComponent: () => RemindersScreen },
  ReminderEditor: { getComponent: () => ReminderEditorScreen, options: SLIDE_UP_OPTIONS },
};
