import type { ReminderType } from '@midpath/core';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const REMINDER_APPEARANCE: Record<ReminderType, { icon: IconName; tone: Tone }> = {
  diary: { icon: 'today-outline', tone: 'success' },
  meditation: { icon: 'headset-outline', tone: 'info' },
  affirmation: { icon: 'sunny-outline', tone: 'accent' },
  custom: { icon: 'notifications-outline', tone: 'neutral' },
};
