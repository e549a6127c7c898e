import type { EntryCategory } from '@midpath/core';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const CATEGORY_APPEARANCES: Record<EntryCategory, { icon: IconName; tone: Tone }> = {
  entry: { icon: 'create-outline', tone: 'info' },
  worksheet: { icon: 'reader-outline', tone: 'success' },
  chain: { icon: 'git-commit-outline', tone: 'accent' },
};
