import type { ReminderType } from '@midpath/core';
import type { IconName } from '@/components/ui';

export const REMINDER_ICONS: Record<ReminderType, IconName> = {
  diary: 'today-outline',
  meditation: 'headset-outline',
  affirmation: 'sunny-outline',
  custom: 'notifications-outline',
};
